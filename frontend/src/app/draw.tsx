export { DrawingScreen as default } from "@/components/notes/DrawingScreen";
