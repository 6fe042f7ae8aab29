import { Callout } from "@/ui/Callout";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

type Props = {
  onSave: () => void;
  /** Why the last save failed. */
  failure: string | null;
  errors: readonly string[];
  children: ReactNode;
};

export function FormPage({ onSave, failure, errors, children }: Props): ReactNode {
  return (
    <Page
      footer={
        <>
          <Callout kind="problem">{failure}</Callout>
          {errors.length > 0 && (
            <Aside centred tone="danger">
              Not saved. Check the fields marked above.
            </Aside>
          )}
          <Pill label="Save" onPress={onSave} />
        </>
      }
    >
      {children}
    </Page>
  );
}
