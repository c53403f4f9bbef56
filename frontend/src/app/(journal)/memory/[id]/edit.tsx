import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MemoryEditor } from "@/components/memories/MemoryEditor";
import { MissingMemory } from "@/components/memories/MissingMemory";
import { useRecord } from "@/hooks/useJournal";

export default function EditMemoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const memory = useRecord("memory", id);
  return memory ? <MemoryEditor key={id} memory={memory} /> : <MissingMemory memoryId={id} />;
}
