export { OurYearScreen as default } from "@/components/cards/OurYearScreen";
