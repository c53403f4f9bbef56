import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MemoryDetail } from "@/components/memories/MemoryDetail";
import { MissingMemory } from "@/components/memories/MissingMemory";
import { useRecord } from "@/hooks/useJournal";

export default function MemoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const memory = useRecord("memory", id);
  return memory ? <MemoryDetail key={id} memory={memory} /> : <MissingMemory memoryId={id} />;
}
