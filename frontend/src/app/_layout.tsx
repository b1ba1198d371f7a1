export { RootLayout as default } from "@/components/root/RootLayout";
export { ErrorScreen as ErrorBoundary } from "@/components/ui";
