export { MemoryScreen as default } from "@/components/memories/MemoryScreen";
