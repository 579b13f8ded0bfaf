import { Camera } from "expo-camera";
import * as Contacts from "expo-contacts";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { isAndroid, wayflareAndroid } from "./wayflareAndroid";

const POST_NOTIFICATIONS_API_LEVEL = 33;

function createAndroidPermission(permission) {
  return {
    get: () => wayflareAndroid.getPermission(permission),
    request: () => wayflareAndroid.requestPermission(permission),
  };
}

// Null marks a permission that this platform or build does not have.
const PERMISSIONS = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: isAndroid
    ? {
        get: Location.getBackgroundPermissionsAsync,
        request: Location.requestBackgroundPermissionsAsync,
      }
    : null,
  sendSms: isAndroid
    ? createAndroidPermission("android.permission.SEND_SMS")
    : null,
  receiveSms: wayflareAndroid?.hasReceiveSmsPermissionInManifest
    ? createAndroidPermission("android.permission.RECEIVE_SMS")
    : null,
  // From Android 13, expo-notifications reports "denied" before the first request.
  notifications:
    isAndroid && Platform.Version >= POST_NOTIFICATIONS_API_LEVEL
      ? createAndroidPermission("android.permission.POST_NOTIFICATIONS")
      : {
          get: Notifications.getPermissionsAsync,
          request: Notifications.requestPermissionsAsync,
        },
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  contacts: {
    get: Contacts.getPermissionsAsync,
    request: Contacts.requestPermissionsAsync,
  },
};

function parseResponse({ status, canAskAgain }) {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

async function getStatus(name) {
  const permission = PERMISSIONS[name];
  return permission === null
    ? "unavailable"
    : parseResponse(await permission.get());
}

async function request(name) {
  const permission = PERMISSIONS[name];
  if (permission === null) return "unavailable";
  // Android refuses background location, without a prompt, until location itself is granted.
  if (name === "backgroundLocation") {
    const locationStatus = await request("location");
    if (locationStatus !== "granted") return locationStatus;
  }
  return parseResponse(await permission.request());
}

export const permissions = {
  getStatus,
  request,
  openSettings: () => openSettings(),
};
