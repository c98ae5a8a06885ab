import { defineStrings } from '@/lib/i18n';

export const siteStrings = defineStrings({
  en: {
    site: 'Site',
    allSites: 'All sites',
    silent: 'silent',
    agentSilent: '%{name}: its relay is silent. Check the relay, and the power and internet there.',
    agentSilentSince:
      '%{name}: its relay has been silent since %{when}. Check the relay, and the power and internet there.',
    minersSilent:
      '%{name}: the relay is linked, but none of its %{machines} miners answers. Check their power and network.',
    linked: 'Relay linked',
    notLinked: 'Relay not linked',
    lastContact: 'last contact %{when}',
    version: 'version %{version}',
  },
  'pt-BR': {
    site: 'Local',
    allSites: 'Todos os locais',
    silent: 'sem contato',
    agentSilent:
      '%{name}: o relay está sem contato. Confira o relay, a energia e a internet do local.',
    agentSilentSince:
      '%{name}: o relay está sem contato desde %{when}. Confira o relay, a energia e a internet do local.',
    minersSilent:
      '%{name}: o relay está conectado, mas nenhuma das %{machines} máquinas responde. Confira a energia e a rede delas.',
    linked: 'Relay conectado',
    notLinked: 'Relay sem conexão',
    lastContact: 'último contato: %{when}',
    version: 'versão %{version}',
  },
});
