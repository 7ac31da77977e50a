import { chromium } from 'playwright-core';
import { findSystemChromium } from './systemChromium.js';

/** Starts the machine's own Chromium, or else Playwright's. */
export const launchChromium = () =>
  chromium.launch({ executablePath: findSystemChromium(), args: ['--disable-quic'] });
