// ─── Dev stack: server settings that point at the stand-ins ──────────────────

import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { SECRET_NAMES, type SettingValues } from '#functions/src/core/settings';
import { FUNCTIONS_FOLDER } from '#scripts/serverBundle';
import { EMULATOR_ENVIRONMENT, localUrl, LOOPBACK, PORTS } from '../addresses';

function newSecret(): string {
  return randomBytes(24).toString('hex');
}

export function newLocalSettings(): SettingValues {
  return {
    APP_URL: localUrl('app'),
    MAIL_FROM: 'Dialfinch <no-reply@dialfinch.example>',
    OPERATOR_EMAIL: 'operator@dialfinch.example',
    SMTP_URL: `smtp://${LOOPBACK}:${PORTS.mail}`,
    SWITCH_CONTROL_URL: localUrl('switchHttp'),
    SWITCH_SOCKET_URL: `ws://${LOOPBACK}:${PORTS.switchHttp}/ws`,
    SWITCH_SIP_HOST: `${LOOPBACK}:${PORTS.switchSip}`,
    SWITCH_SECRET: newSecret(),
    TURN_SECRET: newSecret(),
    MEDIA_BUCKET_URL: `${localUrl('media')}/dialfinch`,
    MEDIA_ACCESS_KEY: 'dialfinch',
    MEDIA_SECRET_KEY: newSecret(),
    PUSH_GATEWAY_URL: localUrl('push'),
    PUSH_GATEWAY_TOKEN: newSecret(),
    SMS_GATEWAY_URL: localUrl('sms'),
    SMS_USERNAME: 'dialfinch',
    SMS_PASSWORD: newSecret(),
  };
}

function asEnvFile(entries: [string, string | undefined][]): string {
  return entries.map(([name, value]) => `${name}="${value}"\n`).join('');
}

/** Writes the emulator's two files, and one that the tests and the operator's command load. */
export async function publishSettings(settings: SettingValues, dataFolder: string): Promise<void> {
  const entries = Object.entries(settings);
  const secret = entries.filter(([name]) => SECRET_NAMES.includes(name));
  const plain = entries.filter(([name]) => !SECRET_NAMES.includes(name));

  await writeFile(`${FUNCTIONS_FOLDER}/.secret.local`, asEnvFile(secret));
  await writeFile(`${FUNCTIONS_FOLDER}/.env.local`, asEnvFile(plain));
  await writeFile(
    `${dataFolder}/settings.env`,
    asEnvFile([...entries, ...Object.entries(EMULATOR_ENVIRONMENT)]),
  );
}
