// How pages that stand in front of content put it, in the commoner languages of the web.

const anyOf = (phrases: string): RegExp => new RegExp(phrases.trim().replace(/;\s+/g, '|'), 'i');

export const SIGN_IN = anyOf(String.raw`
  \b(sign|log)[ -]?(in|on|up)\b; password; anmeld; einlogg; passwort; connexion; connectez; se connecter; mot de passe;
  inicia\S* sesi; contraseña; accedi\b; \bentrar\b; senha; inloggen; wachtwoord; zaloguj; logga in; giriş yap; войти;
  вход; ログイン; 登[录錄入]; 로그인; تسجيل الدخول`);

export const BOT_CHECK = anyOf(String.raw`
  captcha; (are|re) (you )?(a )?(human|robot); not a (ro)?bot; (unusual|suspicious|automated) (traffic|activity|requests);
  (checking|verifying) (your browser|if the site); just a moment; security check; access (is )?denied; press (&|and) hold;
  enable (javascript|cookies); javascript (is|must be) (disabled|required|enabled); ein mensch; kein (ro)?bot;
  un robot; um robô; (êtes|eres|es|sei|é) (bien )?(un |um )?(être |ser |essere )?h?uma[in]; geen robot; не робот;
  ロボットでは; 人間であること; 人机验证; 是真人; 로봇이 아`);

export const MISSING = anyOf(String.raw`
  ^\W*(error )?(40[134]|410|50[0234])\b\W*($|error|not|forb|page|bad|serv);
  (page|seite|página) (not found|nicht gefunden|introuvable|no encontrada)`);

export const COOKIES = anyOf('cookie; куки; クッキー; 쿠키; personal data; our partners; tracking');

export const AGREE = anyOf(`
  accept; agree; consent; allow all; akzeptier; zustimm; einverstanden; acept; accett; aceit; akkoord; akcept; godkänn;
  принять; 同意; 동의`);
