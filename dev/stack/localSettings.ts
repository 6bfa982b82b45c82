// ─── Dev stack: server settings that point at the stand-ins ──────────────────

import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import which from 'which';

import { SECRET_NAMES, type SettingValues } from '#functions/src/core/settings';
import { EMULATOR_ENVIRONMENT, functionUrl, localUrl, LOOPBACK, PORTS } from '../addresses';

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
    SMS_EVENTS_URL: functionUrl('smsEvents'),
    SMS_EVENTS_SECRET: newSecret(),
    ...(which.sync('soffice', { nothrow: true }) && { GOTENBERG_URL: localUrl('gotenberg') }),
    GOTENBERG_USERNAME: 'dialfinch',
    GOTENBERG_PASSWORD: newSecret(),
  };
}

function asEnvFile(entries: [string, string | undefined][]): string {
  return entries.map(([name, value]) => `${name}="${value}"\n`).join('');
}

/** Writes the two files that the Functions emulator reads. */
export async function configureFunctions(settings: SettingValues, folder: string): Promise<void> {
  const entries = Object.entries(settings);
  const secret = entries.filter(([name]) => SECRET_NAMES.includes(name));
  const plain = entries.filter(([name]) => !SECRET_NAMES.includes(name));

  await writeFile(`${folder}/.secret.local`, asEnvFile(secret));
  await writeFile(`${folder}/.env.local`, asEnvFile(plain));
}

/** Writes the file that the tests and the operator's command load. */
export async function publishSettings(settings: SettingValues, dataFolder: string): Promise<void> {
  const entries = Object.entries({ ...settings, ...EMULATOR_ENVIRONMENT });
  await writeFile(`${dataFolder}/settings.env`, asEnvFile(entries));
}
