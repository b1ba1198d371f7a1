export { EarlierCountersScreen as default } from "@/components/earlier/EarlierCountersScreen";
