export { SearchScreen as default } from "@/components/notes/search/SearchScreen";
