import { Callout } from "@/ui/Callout";
import { Page } from "@/ui/Page";
import { Pill } from "@/ui/Pill";
import { Aside } from "@/ui/Txt";
import type { ReactNode } from "react";

type Outcome = { failure: string | null; invalid: boolean };

/** Says beside the Save button why nothing was saved, since the cause may have scrolled away. */
export function NotSaved({ failure, invalid }: Outcome): ReactNode {
  return (
    <>
      <Callout kind="problem">{failure}</Callout>
      {invalid && (
        <Aside centred tone="danger">
          Not saved. Check the fields marked above.
        </Aside>
      )}
    </>
  );
}

type Props = Outcome & { onSave: () => void; children: ReactNode };

export function FormPage({ onSave, failure, invalid, children }: Props): ReactNode {
  return (
    <Page
      footer={
        <>
          <NotSaved failure={failure} invalid={invalid} />
          <Pill label="Save" onPress={onSave} />
        </>
      }
    >
      {children}
    </Page>
  );
}
