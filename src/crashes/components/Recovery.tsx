import { recordCrash } from "@/crashes/crashQueue";
import { Halted } from "@/ui/StartUp";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

export function Recovery({ error }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void recordCrash(error), [error]);
  return (
    <Halted title="Something went wrong" message="Everything you saved is still in your log." />
  );
}
