import { Controller, Get, Header } from '@nestjs/common';
import { Allow } from '../http/access';
import stylesheet from './pages.css?raw';

@Controller()
export class StyleController {
  @Get('pages.css')
  @Allow('anyone')
  @Header('Content-Type', 'text/css; charset=utf-8')
  @Header('Cache-Control', 'public, max-age=3600')
  stylesheet(): string {
    return stylesheet;
  }
}
