import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "@/utils/format";

import { Button } from "./Button";

type Props<T> = {
  items: readonly T[];
  /** How many show at first. */
  count: number;
  children: (item: T) => ReactNode;
};

const MORE = 10;

/** A list inside something that scrolls: it opens at once however long it is, and grows on request. */
export function FirstFew<T>({ items, count, children }: Props<T>): ReactElement {
  const [shown, setShown] = useState(count);
  const left = items.length - shown;
  return (
    <View>
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          kind="link"
          label={`Show more (${formatCount(left)})`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </View>
  );
}
