import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

const DISABLED_FEATURES = [
  // A frame in a process of its own escapes the CPU throttle, and can start before its emulated
  // user agent is set.
  'IsolateSandboxedIframes',
  // Each new window would build the address bar's pop-ups, which costs as much as starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it also names the features that use the network.
  'AimEnabled',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
];

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 360, height: 740 },
  hasTouch: true,
  isMobile: true,
};

/** Launches the Chromium that CHROMIUM_PATH names, or else the first one on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  return {
    executablePath,
    args: ['--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}
