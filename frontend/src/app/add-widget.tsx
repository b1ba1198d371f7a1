export { AddWidgetScreen as default } from "@/components/studio/AddWidgetScreen";
