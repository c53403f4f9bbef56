import type { ReactElement } from "react";

import { SpecialDayForm } from "@/components/specialDays/SpecialDayForm";

export default function NewSpecialDayRoute(): ReactElement {
  return <SpecialDayForm />;
}
