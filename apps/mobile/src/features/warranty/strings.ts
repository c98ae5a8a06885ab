import { defineStrings } from '@/lib/i18n';

export const warrantyStrings = defineStrings({
  en: {
    title: 'Warranty',
    serial: 'Serial number',
    lookUp: 'Look up',
    status: 'Status',
    model: 'Model',
    shipDate: 'Ship date',
    warrantyEnd: 'Warranty ends',
    warrantyEnded: 'Warranty ended',
    active: 'Active',
    expired: 'Expired',
    unknown: 'Unknown',
    noRecord: 'This server has no warranty date for this serial. The maker may still cover it.',
    stale: 'Could not check now. This is the result from %{date}.',
    source:
      'Warranty data comes from records imported by whoever runs this server, not live from the maker.',
  },
  'pt-BR': {
    title: 'Garantia',
    serial: 'Número de série',
    lookUp: 'Consultar',
    status: 'Situação',
    model: 'Modelo',
    shipDate: 'Data de envio',
    warrantyEnd: 'Garantia até',
    warrantyEnded: 'Terminou em',
    active: 'Ativa',
    expired: 'Expirada',
    unknown: 'Desconhecida',
    noRecord:
      'Este servidor não tem a data de garantia deste número de série. O fabricante ainda pode cobri-lo.',
    stale: 'Não foi possível consultar agora. Este é o resultado de %{date}.',
    source:
      'Os dados de garantia vêm de registros importados por quem administra este servidor, e não direto do fabricante.',
  },
});
