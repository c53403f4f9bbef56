export { SpecialDayList as default } from "@/components/specialDays/SpecialDayList";
