import { spawn } from 'node:child_process';
import type { Page } from '@playwright/test';
import { Builder, type WebDriver, type WebElement } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { findProgram } from '../../scripts/browser.js';

const WAIT_MS = 60_000;

/** Real browsers that Playwright cannot drive: the programs that each needs, and how it starts. */
export const BROWSERS = {
  Firefox: {
    needs: ['firefox-esr', 'geckodriver'],
    command: ['geckodriver'],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: findProgram('firefox-esr'),
        args: ['-headless'],
        // geckodriver switches off updates and telemetry. Without names, nothing else is reached.
        prefs: { 'network.dns.disabled': true, 'intl.accept_languages': 'en-GB' },
      },
    },
  },
  WebKit: {
    needs: ['WebKitWebDriver', 'xvfb-run'],
    command: ['xvfb-run', '-a', '-s', '-screen 0 1440x900x24', 'WebKitWebDriver'],
    capabilities: { browserName: 'MiniBrowser' },
  },
};

/** Runs `work` in a new browser, and leaves no process behind. */
export async function withBrowser(
  { command: [program, ...args], capabilities }: (typeof BROWSERS)[keyof typeof BROWSERS],
  work: (driver: WebDriver) => Promise<void>,
) {
  const port = await findFreePort('127.0.0.1');
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(program, [...args, `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    // WebKit takes this for English, and would hand "C.UTF-8" to the page as its language.
    env: { ...process.env, LC_ALL: 'C' },
  });
  try {
    await waitForServer(url, WAIT_MS);
    const driver = await new Builder().usingServer(url).withCapabilities(capabilities).build();
    try {
      await driver.manage().setTimeouts({ script: WAIT_MS });
      await driver.manage().window().setRect({ width: 1440, height: 900 });
      await work(driver);
    } catch (error) {
      console.log('The page read:', await driver.executeScript('return document.body.innerText'));
      throw error;
    } finally {
      await driver.quit();
    }
  } finally {
    process.kill(-server.pid!);
  }
}

/** Waits for the last shown element that matches, and holds the text. */
export const shown = (driver: WebDriver, selector: string, text = '') =>
  driver.wait<WebElement>(
    () =>
      driver.executeScript(
        (selector: string, text: string) =>
          [...document.querySelectorAll<HTMLElement>(selector)].findLast(
            (each) => each.offsetWidth && !each.ariaDisabled && each.textContent.includes(text),
          ),
        selector,
        text,
      ),
    WAIT_MS,
    `Nothing matches ${selector} with "${text}".`,
  );

/**
 * As much of a Playwright page as `installGps` and `listenToSpeech` use. Their scripts run at once,
 * and last until the next page loads.
 */
export function asPage(driver: WebDriver) {
  const evaluate = (script: () => unknown, argument = null) =>
    driver.executeScript(script, argument);
  return {
    evaluate,
    async addInitScript(script: () => unknown, argument: null) {
      // WebKit collects these objects while nothing refers to them, and with them what was replaced.
      await evaluate(
        () => void Object.assign(window, { kept: [speechSynthesis, navigator.geolocation] }),
      );
      await evaluate(script, argument);
    },
    waitForFunction: (script: () => unknown) => driver.wait(() => evaluate(script), WAIT_MS),
    context: () => ({ grantPermissions() {} }),
  } as unknown as Page;
}
