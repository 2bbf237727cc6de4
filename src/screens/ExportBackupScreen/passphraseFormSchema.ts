import {z} from 'zod';

import {MIN_PASSPHRASE_LENGTH} from '@domain/backup/backup';

/** The message of each issue is an error code. */
export const passphraseFormSchema = z
  .object({
    passphrase: z.string().min(MIN_PASSPHRASE_LENGTH, 'passphraseTooShort'),
    confirmation: z.string(),
  })
  .refine(({passphrase, confirmation}) => confirmation === passphrase, {
    path: ['confirmation'],
    message: 'passphraseMismatch',
  });

export type PassphraseFormValues = z.infer<typeof passphraseFormSchema>;
