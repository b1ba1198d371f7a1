export { ShareScreen as default } from "@/components/sharing/ShareScreen";
