import type { ReactElement } from "react";

import { BrowserField } from "./BrowserField";
import type { TimeFieldProps } from "./timeFieldProps";

export function TimeField(props: TimeFieldProps): ReactElement {
  return <BrowserField {...props} type="time" />;
}
