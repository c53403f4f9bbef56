import type { ReactElement } from "react";

import { BrowserField } from "./BrowserField";
import type { DateFieldProps } from "./dateFieldProps";
import { IconButton } from "./IconButton";

/** Without a maximum, Chromium's year takes six digits. */
const LAST_PLAIN_DATE = "9999-12-31";

export function DateField({
  optional,
  latest = LAST_PLAIN_DATE,
  ...field
}: DateFieldProps): ReactElement {
  return (
    <BrowserField {...field} type="date" max={latest}>
      {optional && field.value ? (
        <IconButton icon="close" label="Clear the date" onPress={() => field.onChange(null)} />
      ) : null}
    </BrowserField>
  );
}
