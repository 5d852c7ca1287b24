import type { Issue } from '@dutylane/domain/fleet/issue';
import {
  Controller,
  Get,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { Allow, type Caller, Sender } from '../http/access';
import { Id } from '../http/input';
import { MAX_PHOTO_BYTES } from './clean-photo';
import { PhotosService } from './photos.service';

@Controller('issues/:id/photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post()
  @Allow('company.use')
  @UseInterceptors(
    FileInterceptor('photo', { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5 } }),
  )
  add(
    @Sender() caller: Caller,
    @Id() id: string,
    @UploadedFile() file?: { buffer: Buffer },
  ): Promise<Issue> {
    return this.photos.add(caller, id, file?.buffer);
  }

  @Get(':digest')
  @Allow('company.use')
  async read(
    @Sender() caller: Caller,
    @Id() id: string,
    @Param('digest') digest: string,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(caller, id, digest), { type: 'image/jpeg' });
  }
}
