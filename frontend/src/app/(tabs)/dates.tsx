export { DatesScreen as default } from "@/components/dates/DatesScreen";
