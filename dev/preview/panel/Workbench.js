import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";

import { loadPreview, savePreview } from "../savedPreview";
import { ActivityLog } from "./ActivityLog";
import { ApiSection } from "./ApiSection";
import { DeviceSection } from "./DeviceSection";
import { EventsSection } from "./EventsSection";
import { LocationSection } from "./LocationSection";
import { NotificationsSection } from "./NotificationsSection";
import { PermissionsSection } from "./PermissionsSection";
import { SmsSection } from "./SmsSection";

function Panel({ phone, restartApp }) {
  const state = useStore(phone.store);
  const props = { phone, state, restartApp };
  return (
    <div className="panel-columns">
      <div>
        <NotificationsSection {...props} />
        <ActivityLog {...props} />
        <EventsSection {...props} />
        <ApiSection {...props} />
      </div>
      <div>
        <DeviceSection {...props} />
        <SmsSection {...props} />
        <LocationSection {...props} />
        <PermissionsSection {...props} />
      </div>
    </div>
  );
}

export function Workbench() {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    const handleAppStart = (event) => setPhone(event.detail);
    window.addEventListener("appstart", handleAppStart);
    return () => window.removeEventListener("appstart", handleAppStart);
  }, []);

  /** Reloads the app with `changes` to the saved preview. Null erases everything. */
  function restartApp(changes = {}) {
    phone.dispose();
    if (changes === null) {
      localStorage.clear();
    } else {
      const phoneState = { ...loadPreview().phoneState, ...changes.phoneState };
      savePreview({ ...changes, phoneState });
    }
    frameRef.current.contentWindow.location.reload();
  }

  return (
    <main className="workbench">
      <div className="phone-frame">
        <iframe ref={frameRef} title="Wayflare" src={window.location.href} />
      </div>
      <div className="panel">
        <h1>Wayflare preview</h1>
        <p>The phone is simulated: no text or call leaves this page.</p>
        {phone && <Panel phone={phone} restartApp={restartApp} />}
      </div>
    </main>
  );
}
