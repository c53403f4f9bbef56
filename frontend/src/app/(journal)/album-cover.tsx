export { CoverPicker as default } from "@/components/album/CoverPicker";
