export { eachWithProgress, type OnProgress } from "../progress";
