import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';

const AUTH_KEY_BYTES = 32;

const registerDeviceRequestSchema = z
  .object({
    authKey: z
      .base64()
      .refine(
        authKey => Buffer.byteLength(authKey, 'base64') === AUTH_KEY_BYTES,
        `expected ${AUTH_KEY_BYTES} bytes`,
      )
      .describe(`${AUTH_KEY_BYTES} bytes derived on the device from the sync key and sync code.`),
    shouldCreateAccount: z.boolean().describe('Creates the account if none has this authKey.'),
  })
  .meta({id: 'RegisterDeviceRequest'});

const registerDeviceResponseSchema = z
  .object({token: z.string().describe('The bearer token of the new device.')})
  .meta({id: 'RegisterDeviceResponse'});

export class RegisterDeviceRequestDto extends createZodDto(registerDeviceRequestSchema) {}

export class RegisterDeviceResponseDto extends createZodDto(registerDeviceResponseSchema) {}
