import {createHash, randomBytes} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {AccountsRepository} from '../accounts/accounts.repository';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {AccountNotFoundError, InvalidTokenError} from '../errors/api.errors';
import type {RegisterDeviceRequestDto, RegisterDeviceResponseDto} from './devices.dto';
import {DevicesRepository} from './devices.repository';

const TOKEN_BYTES = 32;

/** Tokens and authKeys have too much entropy to be guessed, so they need no slow, salted hash. */
function hashSecret(secret: Buffer | string): Buffer {
  return createHash('sha256').update(secret).digest();
}

@Injectable()
export class DevicesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accountsRepository: AccountsRepository,
    private readonly devicesRepository: DevicesRepository,
  ) {}

  async registerDevice(request: RegisterDeviceRequestDto): Promise<RegisterDeviceResponseDto> {
    const authKeyHash = hashSecret(Buffer.from(request.authKey, 'base64'));
    const token = randomBytes(TOKEN_BYTES).toString('base64url');

    await this.dataSource.transaction(async transaction => {
      if (request.shouldCreateAccount) {
        await this.accountsRepository.insertAccountIfMissing(transaction, authKeyHash);
      }
      const account = await this.accountsRepository.lockAccount(transaction, {authKeyHash});
      if (!account) {
        throw new AccountNotFoundError();
      }
      await this.devicesRepository.insertDevice(transaction, {
        accountId: account.id,
        tokenHash: hashSecret(token),
        highestIssuedCursor: account.latestCursor,
      });
    });
    return {token};
  }

  async authenticateDevice(token: string): Promise<AuthenticatedDevice> {
    const device = await this.devicesRepository.findDeviceByTokenHash(hashSecret(token));
    if (!device) {
      throw new InvalidTokenError();
    }
    return device;
  }

  revokeDevice(deviceId: string): Promise<void> {
    return this.devicesRepository.deleteDevice(deviceId);
  }
}
