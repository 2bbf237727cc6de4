import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {DeviceEntity} from './device.entity';

interface DeviceRow {
  id: string;
  account_id: string;
  highest_issued_cursor: string;
  latest_cursor: string;
}

@Injectable()
export class DevicesRepository {
  constructor(private readonly dataSource: DataSource) {}

  async insertDevice(transaction: EntityManager, device: Omit<DeviceEntity, 'id'>): Promise<void> {
    await transaction.insert(DeviceEntity, device);
  }

  async findDeviceByTokenHash(tokenHash: Buffer): Promise<AuthenticatedDevice | null> {
    const [row] = await this.dataSource.query<DeviceRow[]>(
      `SELECT devices.id, account_id, highest_issued_cursor, latest_cursor
       FROM devices JOIN accounts ON accounts.id = account_id
       WHERE token_hash = $1`,
      [tokenHash],
    );
    if (!row) {
      return null;
    }
    return {
      id: row.id,
      accountId: row.account_id,
      highestIssuedCursor: BigInt(row.highest_issued_cursor),
      accountLatestCursor: BigInt(row.latest_cursor),
    };
  }

  async advanceIssuedCursor(deviceId: string, cursor: bigint): Promise<void> {
    await this.dataSource.query(
      'UPDATE devices SET highest_issued_cursor = $2 WHERE id = $1 AND highest_issued_cursor < $2',
      [deviceId, cursor],
    );
  }

  async deleteDevice(deviceId: string): Promise<void> {
    await this.dataSource.manager.delete(DeviceEntity, deviceId);
  }
}
