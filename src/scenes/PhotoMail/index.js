import { useState } from "react";

import { useAppStore } from "~/hooks/useAppStore";

import { CameraAccessGuard } from "./CameraAccessGuard";
import { CameraStep } from "./CameraStep";
import { DiscardPhotoDialog } from "./DiscardPhotoDialog";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";
import { usePhotoDraft } from "./usePhotoDraft";

const INITIAL_CAMERA_OPTIONS = { facing: "back", isFlashOn: false };

export function PhotoMail() {
  const [cameraOptions, setCameraOptions] = useState(INITIAL_CAMERA_OPTIONS);
  const [entryId, setEntryId] = useState(null);
  const entry = useAppStore("outbox", (state) => state.entries[entryId]);
  const draft = usePhotoDraft(setEntryId);

  function renderStep() {
    // Outside the guard, so that losing the session or the permission keeps the photo.
    if (draft.photo) return <PreviewStep draft={draft} />;
    if (entry) {
      return (
        <ResultStep entry={entry} onTakeAnother={() => setEntryId(null)} />
      );
    }
    return (
      <CameraAccessGuard>
        <CameraStep
          options={cameraOptions}
          isCapturing={draft.status === "capturing"}
          onChangeOptions={setCameraOptions}
          onCapture={draft.capturePhoto}
        />
      </CameraAccessGuard>
    );
  }

  return (
    <>
      {renderStep()}
      {draft.status !== "empty" && (
        <DiscardPhotoDialog
          isSaving={draft.status === "saving"}
          onDiscard={draft.discardPhoto}
        />
      )}
    </>
  );
}
