/** In the same plain form as a chain's own text. See `renderText`. */
export const en = {
  unnamed: 'Haircut Salon',
  contact: 'Contact',
  noContact: 'Please ask the staff at any of our stores.',
  openInBrowser: 'Sign in and delete in this browser',
  titles: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    support: 'Support',
    'delete-account': 'Delete your account',
    'sign-in-help': 'Open this link in the app',
  },
  privacy: `This is what the {{chain}} app collects, who receives it, and how long it is kept. The app shows no advertising, and we neither sell your data nor track you across other apps.

# What stays on your device
- Your charts and their photos. They are never uploaded, and the phone app keeps them out of backups.
- Your location. Stores are sorted by distance on the device, and your position is not sent to us.
- Your children's nicknames, until you sign out.
- Your settings, until you sign in, and anything that could not be sent before you were signed out, until you sign in again or the app learns that the account was deleted.

# What we keep while you have an account
- Your email address, which Google's Firebase Authentication holds for us. Our own database has your Firebase user ID and a digest of the address, so that one mailbox counts as one person.
- Your profile: nickname, gender, age band, preferred style, nearest station and its position, cut interval, reminder setting and the date of your last cut.
- A token for notifications, if you allow them.
- Each ticket that you scan: its barcode, store and time, and the age band if it is a child's. The times of recently refused scans are kept to limit guessing.
- Your survey scores and comments, with your gender, age band and style.
- Your stamps, draw results and vouchers.

# What the stores' ticket machines record
A store's machine may report each ticket's barcode, and when it was issued, started, finished or cancelled. We use this for waiting times, your turn in the line, and to check that a ticket is genuine. These records name nobody, though a ticket that you scan can be matched to them while you have an account. They are deleted after 8 weeks, whether or not you delete your account.

# Who sees your answers
Other customers see only a face for each store, from five people or more. The store's staff and head office see monthly means and comments once the month has ended and five people have answered, without your name, your details or the time.

# Other services
- Google Firebase sends the sign-in email, delivers notifications and serves the model photos.
- The map's provider (Google Maps in the phone app) receives your IP address and the area that you look at.
- A station search is passed to a Nominatim server (OpenStreetMap) without anything that identifies you. We reuse the result for up to {{stationDays}} days.
- If crash reporting is on, Bugsnag receives the error and the model and system of your device. A report has no email address, token, barcode, comment or position.

Our server uses your IP address briefly to limit requests, and does not store it.

# After you delete your account
Your email address, profile, notification token, comments, stamps, draw results and vouchers are deleted at once. These remain:
- Survey scores with the store, day, gender, age band and style, and no link to you. They have no time limit.
- The barcode, store and date of your tickets, so that they cannot be used again. They have no owner and no time limit.
- Your Firebase user ID and the time of deletion, so that an old sign-in cannot bring the account back. They have no time limit.
- A keyed hash of your address, for {{hashDays}} days at most, so that coming back does not count as another person. Nothing leads from it to an answer.

Backups of our database hold deleted data until they are replaced.

# Your choices
You can change your profile or delete your account under Me in the app, or on the web. For a copy of your data or any other question, use the contact below.`,
  terms: `These terms cover the {{chain}} app. Using it is free.

# Waits and forecasts
Counts, minutes and forecasts are estimates. The app does not book a cut or hold a place in the queue.

# Charts
A chart helps you to explain what you want. Your stylist will tell you what is possible. Charts are kept only on your device, and cannot be restored if the app is removed.

# Tickets, surveys and stamps
- Scan only the tickets of your own visit, or of a child who came with you, on the day of the visit. You can scan up to {{dailyLimit}} a day.
- Use one account. Do not make up tickets or answers.
- Do not put personal details or abuse in a comment.

# The monthly draw
Everyone with a stamp in a month has one entry in that month's draw. Its prizes and rules are on the app's Survey tab. A voucher can be used once, and is lost if its account is deleted. Apple and Google do not sponsor the draw and have no part in it.

# Changes
We may change or end the service, and change these terms on this page. You can stop at any time by deleting your account.`,
  support: `Survey comments are anonymous, so we cannot reply to them. If you would like an answer about a visit, a prize or the app, use the contact below.

# The sign-in email does not arrive
Look in your spam folder, check the address, and ask for a new link. Open it on the phone that has the app.

# A ticket is refused
A ticket can be scanned once, on the day of the visit. If its print is faded, type the number under the barcode. A ticket that has only just been printed may take a few minutes to be recognised.

# Where are my charts?
Only on the device on which you made them. They are not part of your account, and do not move to a new phone.`,
  'delete-account': `You can delete your {{chain}} account here, without installing the app.

# How
- Use the button below, and confirm that the address is yours: we email you a link.
- Open the link, choose Delete account, and confirm. If the address has no account, the page says so.

# What is deleted
Your email address, profile, comments, stamps, draw results and vouchers, even unused ones, are deleted at once and for good. Survey scores and used barcodes are kept with no link to you. A keyed hash of your address is kept for {{hashDays}} days at most. The privacy policy has the whole list.

Charts are only on your device. Removing the app deletes them.`,
  'sign-in-help': `This sign-in link is for the {{chain}} app, but it has opened in a browser. It has not been used up.

# What to do
- Open the same email on the phone that has the app, and tap the link there.
- If your mail app opens links by itself, press and hold the link and choose to open it in the app or in your usual browser.
- If it still opens here, update the app and ask it for a new link.`,
} as const;
