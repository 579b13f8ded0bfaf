import { soundAndroid } from "./soundAndroid";
import { soundIos } from "./soundIos";
import { isAndroid } from "./wayflareAndroid";

export const sound = isAndroid ? soundAndroid : soundIos;
