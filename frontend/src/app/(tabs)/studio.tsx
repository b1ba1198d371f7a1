export { StudioScreen as default } from "@/components/studio/StudioScreen";
