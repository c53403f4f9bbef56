import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Masthead } from "@/components/shell/Masthead";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { WaxSeal } from "@/components/ui/WaxSeal";
import { colors } from "@/theme/tokens";

type Props = { pageTitle: string; title: string; message: string; children: ReactNode };

export function AccountScreen({ pageTitle, title, message, children }: Props): ReactElement {
  return (
    <Screen pageTitle={pageTitle} contentStyle={styles.centred}>
      <Masthead
        title={title}
        message={message}
        from={<Icon name="pin" size={48} color={colors.accent.icon} />}
        to={<WaxSeal size={56} />}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: "center" } });
