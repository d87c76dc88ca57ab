// How pages that stand in front of content put it, in the commoner languages of the web.

const anyOf = (phrases: string): RegExp => new RegExp(phrases.trim().replace(/;\s+/g, '|'), 'i');

export const SIGN_IN = anyOf(String.raw`
  \b(sign|log)[ -]?(in|on|up)\b; password; anmeld; einlogg; passwort; connexion; connectez; se connecter; mot de passe;
  inicia\S* sesi; contraseña; accedi\b; \bentrar\b; senha; inloggen; wachtwoord; zaloguj; logga? inn?\b; kirjaudu; přihl;
  giriş yap; oturum aç; войти; вход; увійти; ログイン; 登[录錄入]; 로그인; تسجيل الدخول`);

export const BOT_CHECK = anyOf(String.raw`
  (complete|solve|enter) (the|this) captcha; ^\W*captcha; (are|re) (you )?(a )?(human|robot|bot\b); not a (ro)?bot; ray id:;
  (unusual|suspicious|automated) (traffic|activity|requests); (checking|verifying) (your browser|if the site);
  just a moment; security check; access (is )?denied; press (&|and) hold; enable (javascript|js\b|cookies); too many requests;
  javascript (is|must be) (disabled|required|enabled); ein mensch; kein (ro)?bot; prüf\S* ihren? browser;
  un robot; um robô; (êtes|eres|es|sei|é) (bien )?(un |um )?(être |ser |essere )?h?uma[in]; v[eé]rifi\S* (de )?(votre|tu|su|seu) navi?e?ga;
  (geen|inte en|ikke en) robot; jeste\S* (robotem|człowiekiem); robot (değil|olmad); не робот; провер\S* (ваш\S* )?браузер;
  ロボットでは; 人間であること; (人机|安全|完成)[验驗][证證]; 是真人; 로봇이 아; لست (روبوت|برنامج)`);

export const MISSING = anyOf(String.raw`
  ^\W*(error )?(40[134]|410|50[0234])\b\W*($|error|not|forb|page|bad|serv);
  (page|seite|página) (not found|nicht gefunden|introuvable|no encontrada)`);

export const COOKIES = anyOf(`
  cookie; kakor; eväste; çerez; куки; クッキー; 쿠키; personal data; our partners; tracking`);

export const AGREE = anyOf(`
  accept; agree; consent; allow all; akzeptier; zustimm; einverstanden; acept; accett; aceit; akkoord; akcept; godkänn;
  godta; hyväksy; souhlas; kabul; принять; 同意; 接受; 동의`);
