export { MilestoneCardScreen as default } from "@/components/cards/MilestoneCardScreen";
