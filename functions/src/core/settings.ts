// ─── Core: the server's settings ─────────────────────────────────────────────

import { z } from 'zod';

import { mailServerAddress, readSettings, secureAddress } from '#domain/settings';

const HOST_AND_PORT = /^([\w.-]+|\[[\da-f:]+\])(:\d+)?$/i;

const required = z.string().min(1);
const longSecret = z.string().regex(/^[a-z\d]{24,}$/i, 'must be 24 or more letters and digits');

export const sipHostSetting = z.string().regex(HOST_AND_PORT, 'must be host or host:port');
export const sipTransportSetting = z
  .string()
  .toUpperCase()
  .pipe(z.enum(['TLS', 'TCP', 'UDP'], 'must be TLS, TCP or UDP'));

/** One malformed address would make every app's WebRTC refuse the whole list. */
function iceAddresses(scheme: 'stun' | 'turn'): z.ZodType<string[], string> {
  const shape = new RegExp(`^${scheme}s?:[^/]+$`);
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(shape, `must list addresses like ${scheme}:host:3478`)));
}

const plainSettings = z.object({
  APP_URL: secureAddress('http'),
  MAIL_FROM: required,
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  SWITCH_CONTROL_URL: secureAddress('http'),
  SWITCH_SOCKET_URL: secureAddress('ws'),
  SWITCH_SIP_HOST: sipHostSetting,
  SWITCH_SIP_TRANSPORT: sipTransportSetting.optional(),
  STUN_URLS: iceAddresses('stun').prefault(''),
  TURN_URLS: iceAddresses('turn').prefault(''),
  MEDIA_BUCKET_URL: secureAddress('http'),
  MEDIA_REGION: required.default('us-east-1'),
  MEDIA_ACCESS_KEY: required,
  PUSH_GATEWAY_URL: secureAddress('http'),
  IOS_BUNDLE_ID: required.default('com.dialfinch.app'),
  SMS_GATEWAY_URL: secureAddress('http'),
  SMS_USERNAME: required,
  SMS_EVENTS_URL: secureAddress('http').optional(),
  GOTENBERG_URL: secureAddress('http').optional(),
  GOTENBERG_USERNAME: required.default('dialfinch'),
});

const secretSettings = z.object({
  SMTP_URL: mailServerAddress,
  SWITCH_SECRET: longSecret,
  TURN_SECRET: required,
  MEDIA_SECRET_KEY: required,
  PUSH_GATEWAY_TOKEN: required,
  SMS_PASSWORD: required,
  SMS_EVENTS_SECRET: longSecret.optional(),
  GOTENBERG_PASSWORD: z.string().default(''),
});

const settingsSchema = plainSettings.extend(secretSettings.shape);

export type Settings = z.infer<typeof settingsSchema>;
export type SettingValues = z.input<typeof settingsSchema>;

export const SECRET_NAMES: string[] = Object.keys(secretSettings.shape);

let loaded: Settings | undefined;

/** Read on first use, since secrets are absent while Firebase discovers the functions. */
export function settings(): Settings {
  loaded ??= readSettings(settingsSchema, process.env);
  return loaded;
}
