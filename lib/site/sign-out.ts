import { decoded } from '~/lib/downloads/names';

const WORDS = [
  '(log|sign)( me)? ?(out|off)',
  'end ?session|sessions? (destroy|end)',
  'abmeld(en|ung)|ausloggen|afmelden|uitloggen|logga? ut|log ud|kirjaudu ulos',
  '(se |me )?d[ée]conne(xion|cter)|cerrar ?sesi[óo]n|desconectar(se)?|salir|sair|terminar sess[ãa]o|esci|disconnetti(ti)?',
  'wyloguj( si[ęe])?|odhl[áa]sit( se)?|kijelentkez[ée]s|çıkış( yap)?|выйти|выход|вийти|تسجيل الخروج',
  'ログアウト|サインアウト|退出登[录錄]|登出|注销|로그아웃',
].join('|');
/** A whole part of an address, so that `how-to-log-out` and `blogouts` are not. */
const PART = new RegExp(`^((do|user|account|auth|session|member|customer|sso|wp) ?)?(${WORDS})( ?(all|now|user))?$`);
const LABEL = new RegExp(`^(${WORDS})( (now|here|everywhere|\\(.*\\)|(of|from|as)( \\S+){1,3}))?$`);

export function isSignOutAddress(address: string): boolean {
  const parts = decoded(address.replace(/^\w+:\/\/[^/]*|#(?![!/]).*/g, ''))
    .toLowerCase()
    .replace(/(sessions?)\/(?=destroy|end)/, '$1 ')
    .split(/[/?&=#;:.]/);
  return parts.some((part) => PART.test(part.replace(/[-_+]/g, ' ').trim()));
}

export function isSignOutLabel(text: string): boolean {
  const label = text.length > 60 ? '' : text.toLowerCase().replace(/^\P{L}+|[^\p{L})]+$/gu, '');
  return LABEL.test(label.replace('-', ' '));
}
