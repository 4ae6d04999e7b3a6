import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../../dev/preview/controls';

/** Drives the app in one browser context, which has its own storage like a separate phone. */
export class Phone {
  /** The URLs of the sound files that the app has played, in order. */
  readonly playedToneUrls: string[] = [];

  constructor(readonly page: Page) {}

  async open(controls: Partial<PreviewControls>): Promise<void> {
    await this.page.exposeFunction('recordTone', (url: string) => this.playedToneUrls.push(url));
    await this.page.addInitScript((initialControls) => {
      window.initialPreviewControls = initialControls;
      const { play } = HTMLMediaElement.prototype;
      HTMLAudioElement.prototype.play = function () {
        Reflect.get(window, 'recordTone')(this.src);
        return play.call(this);
      };
    }, controls);
    await this.restart();
  }

  /** Starts the app again, keeping its storage and the controls. */
  async restart(): Promise<void> {
    await this.page.goto(`${process.env.PREVIEW_URL}/?frame=off`);
  }

  async setControls(controls: Partial<PreviewControls>): Promise<void> {
    await this.page.evaluate((changes) => window.previewControls.setState(changes), controls);
  }

  async submitPairingForm(code: string, label = 'North 1'): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Device code' }).fill(code);
    await this.page.getByRole('textbox', { name: 'Device label' }).fill(label);
    await this.page.getByRole('button', { name: 'Pair device' }).click();
  }

  /** Pairs, and waits until the download has ended and the scanner shows. */
  async pair(code: string, label?: string): Promise<void> {
    await this.submitPairingForm(code, label);
    await expect(this.footer).toBeVisible();
  }

  /** Holds `code` in view of the camera until its result shows, and returns the result's text. */
  async scan(code: string): Promise<string> {
    await expect(this.result).toBeHidden();
    await this.setControls({ presentedCode: code });
    const resultText = await this.result.innerText();
    await this.setControls({ presentedCode: null });
    return resultText;
  }

  get result(): Locator {
    return this.page.getByRole('button').filter({ hasText: 'Tap anywhere to scan' });
  }

  get footer(): Locator {
    return this.page.getByRole('button', { name: 'Sync status:' });
  }
}
