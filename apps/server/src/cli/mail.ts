import { RemedyError } from '@rigdeck/cli-kit';
import { readConfig } from '../platform/config';
import { MailSpool } from '../platform/mail/spool';

export async function showMail(address: string, options: { code?: boolean }): Promise<void> {
  const { dataDir } = readConfig(process.env);
  const mails = await new MailSpool(dataDir).read(address);
  const mail = mails.find(({ code }) => code !== undefined || !options.code);
  if (!mail) {
    throw new RemedyError(
      `No ${options.code ? 'code' : 'mail'} for ${address} is spooled in ${dataDir}. Check the address and RIGDECK_DATA_DIR. With RIGDECK_SMTP_URL set, mail is sent and not spooled.`,
      `Não há ${options.code ? 'código' : 'e-mail'} para ${address} em ${dataDir}. Confira o endereço e RIGDECK_DATA_DIR. Com RIGDECK_SMTP_URL definido, o e-mail é enviado e não fica guardado.`,
    );
  }
  if (options.code && mail.code === null) {
    throw new RemedyError(
      `No code was sent, since ${address} already has an account. Sign in, or reset the password.`,
      `Nenhum código foi enviado, pois ${address} já tem uma conta. Entre nela ou redefina a senha.`,
    );
  }
  console.log(options.code ? mail.code : `${mail.subject}\n\n${mail.text}`);
}
