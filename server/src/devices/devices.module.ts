import {Module} from '@nestjs/common';
import {AccountsModule} from '../accounts/accounts.module';
import {DevicesController} from './devices.controller';
import {DevicesRepository} from './devices.repository';
import {DevicesService} from './devices.service';

@Module({
  imports: [AccountsModule],
  controllers: [DevicesController],
  providers: [DevicesService, DevicesRepository],
  exports: [DevicesService, DevicesRepository],
})
export class DevicesModule {}
