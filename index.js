import { registerApp } from "~/app/registerApp";
import { createDeviceServices } from "~/services/createDeviceServices";

registerApp(createDeviceServices());
