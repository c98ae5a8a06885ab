import { type CommandError, errorCatalog, type Limitation } from '@rigdeck/contract';
import { defineStrings } from '@/lib/i18n';

/** What went wrong, then what to do about it. */
export const reasonStrings = defineStrings<CommandError | Limitation>({
  en: {
    cancelled: 'It was stopped before it started. Nothing changed.',
    no_ack:
      'The relay did not take it in time, so it never ran and never will. Check that the relay is running.',
    machine_offline:
      'The machine stayed offline, so it never ran and never will. Check its power and network.',
    command_pending: 'Another mode change was still under way. Wait for it to end.',
    not_found: 'The machine or the pool profile is no longer in your account.',
    held: 'The machine is being kept asleep or is in repair, so it was left as it was.',
    not_needed: 'The machine was already in the mode that it should be in.',
    unsupported: 'This machine’s firmware does not offer it.',
    machine_hibernating: 'It would wake the machine. Run the machine first.',
    worker_too_long: errorCatalog.worker_too_long.en,
    worker_has_braces: errorCatalog.worker_has_braces.en,
    too_many_pools:
      'The machine has fewer pool slots than the profile has pools. Use a shorter profile.',
    not_started: 'The relay could not start it in time. Nothing changed, so it is safe to retry.',
    unconfirmed:
      'It started, but the machine never confirmed it. Check its readings before you retry.',
    unreachable: 'The relay could not reach the machine. Check its power and cable.',
    wrong_machine:
      'Another machine now has its address, so nothing was sent. Check the addresses on the relay.',
    wrong_password: 'The machine refused the relay’s password. Correct it on the relay.',
    write_api_off: 'The machine’s write API is off. Turn it on with the maker’s tool.',
    not_ready: 'The machine was still booting. Retry in a few minutes.',
    pool_field_rejected: 'The machine cannot store this URL, worker or password. Edit the profile.',
    refused: 'The machine refused it. Look at its own web page for the cause.',
    not_applied: 'The machine said yes and did not change. Retry, or restart it.',
    agent_folder_unwritable:
      'Its relay cannot write to its data folder, so it cannot switch safely. Check the relay’s disk.',
    one_time_codes: 'The machine asks for one-time codes. Turn OTP off on its own web page.',
    web_server_down: 'The machine’s web server does not answer. Turn its power off and on.',
    api_port_down: 'The machine does not answer on port 4433. Restart it, or check the firewall.',
    watch_only_firmware: 'This firmware can be watched but not switched.',
    no_identity:
      'The machine gives no serial number or MAC address, so it can be watched but not safely switched.',
  },
  'pt-BR': {
    cancelled: 'Foi interrompido antes de começar. Nada mudou.',
    no_ack:
      'O relay não o recebeu a tempo, então não foi nem será executado. Confira se o relay está ligado.',
    machine_offline:
      'A máquina continuou sem conexão, então não foi nem será executado. Confira a energia e a rede.',
    command_pending: 'Outra mudança de modo ainda estava em andamento. Espere que ela termine.',
    not_found: 'A máquina ou o perfil de pool não está mais na sua conta.',
    held: 'A máquina está mantida em hibernação ou em reparo, então ficou como estava.',
    not_needed: 'A máquina já estava no modo em que deveria estar.',
    unsupported: 'O firmware desta máquina não oferece isso.',
    machine_hibernating: 'Isso despertaria a máquina. Coloque-a para minerar primeiro.',
    worker_too_long: errorCatalog.worker_too_long['pt-BR'],
    worker_has_braces: errorCatalog.worker_has_braces['pt-BR'],
    too_many_pools: 'A máquina aceita menos pools do que o perfil tem. Use um perfil menor.',
    not_started: 'O relay não conseguiu começar a tempo. Nada mudou, então é seguro repetir.',
    unconfirmed: 'Começou, mas a máquina não confirmou. Confira as leituras antes de repetir.',
    unreachable: 'O relay não alcançou a máquina. Confira a energia e o cabo.',
    wrong_machine:
      'Outra máquina está com o endereço dela, então nada foi enviado. Confira os endereços no relay.',
    wrong_password: 'A máquina recusou a senha do relay. Corrija-a no relay.',
    write_api_off:
      'A API de escrita da máquina está desativada. Ative-a com a ferramenta do fabricante.',
    not_ready: 'A máquina ainda estava iniciando. Repita daqui a alguns minutos.',
    pool_field_rejected:
      'A máquina não aceita essa URL, esse worker ou essa senha. Edite o perfil.',
    refused: 'A máquina recusou. Veja a causa na página web dela.',
    not_applied: 'A máquina aceitou, mas nada mudou. Repita ou reinicie a máquina.',
    agent_folder_unwritable:
      'O relay não consegue gravar na pasta de dados, por isso não pode comandar com segurança. Confira o disco dele.',
    one_time_codes: 'A máquina pede códigos de uso único. Desative o OTP na página web dela.',
    web_server_down: 'O servidor web da máquina não responde. Desligue e religue a energia dela.',
    api_port_down: 'A máquina não responde na porta 4433. Reinicie-a ou confira o firewall.',
    watch_only_firmware: 'Este firmware pode ser monitorado, mas não controlado.',
    no_identity:
      'A máquina não informa número de série nem MAC, então pode ser monitorada, mas não controlada com segurança.',
  },
});
