import {z} from 'zod';

import {areSecretsEqual, isSecretTooShort} from '@domain/secretText';

/** The message of each issue is an error code. */
export const passphraseFormSchema = z
  .object({
    passphrase: z.string().refine(text => !isSecretTooShort(text), 'passphraseTooShort'),
    confirmation: z.string(),
  })
  .refine(({passphrase, confirmation}) => areSecretsEqual(passphrase, confirmation), {
    path: ['confirmation'],
    message: 'passphraseMismatch',
  });

export type PassphraseFormValues = z.infer<typeof passphraseFormSchema>;
