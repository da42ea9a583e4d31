import { useSelector } from "react-redux";

import { updatePushRegistration } from "../../alerts/pushRegistration";
import { useServices } from "./useServices";

/** `permission` is "granted", "denied" or "undetermined", or "in_app" without a push channel. */
export function useNotificationPermission() {
  const services = useServices();
  const pushPermission = useSelector((state) => state.session.permission ?? "undetermined");

  async function requestPermission() {
    if (services.push) await updatePushRegistration(services, { shouldPrompt: true });
  }

  return { permission: services.push ? pushPermission : "in_app", requestPermission };
}
