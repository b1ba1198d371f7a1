export { PictureScreen as default } from "@/components/notes/viewer/PictureScreen";
