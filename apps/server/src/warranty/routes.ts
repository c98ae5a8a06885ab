import { warrantyApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { lookUpWarranty } from './look-up';
import { importedWarranties } from './source';

export function serveWarranty(api: Api, ctx: Context): void {
  const source = importedWarranties(ctx.db);
  api.serve(warrantyApi.lookUp, ({ params }) => lookUpWarranty(ctx, source, params.serial));
}
