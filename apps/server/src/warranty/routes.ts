import { HOUR, warrantyApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { dropStaleUnknowns, lookUpWarranty } from './look-up';
import { importedWarranties } from './source';

export function installWarranty(api: Api, ctx: Context): void {
  const source = importedWarranties(ctx.db);
  api.serve(warrantyApi.lookUp, ({ params }) => lookUpWarranty(ctx, source, params.serial));
  ctx.jobs.every(HOUR, 'warranty cache', () => dropStaleUnknowns(ctx));
}
