import { maybeCompleteAuthSession } from "expo-web-browser"

import { registerApp } from "@/registerApp"

import { createBrowserServices } from "./createBrowserServices"

// A provider sign-in ends by loading this page in its popup, which only reports to its opener.
const isSignInPopup = window.opener && maybeCompleteAuthSession().type === "success"
if (!isSignInPopup) registerApp(createBrowserServices())
