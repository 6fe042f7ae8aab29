import { EditReadingForm } from "@/readings/components/EditReadingForm";
import { useEditableReading } from "@/readings/hooks/useReadings";
import { Loaded } from "@/ui/Loaded";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function EditReadingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useEditableReading(id)}>{(found) => <EditReadingForm found={found} />}</Loaded>
  );
}
