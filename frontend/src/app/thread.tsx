export { ExcerptScreen as default } from "@/components/notes/search/ExcerptScreen";
