// What the product really does, in a member's words. A change to what is stored or shown belongs here too.

export const WEB_APP = { text: 'Open Tonight', href: '/app/' };

const terms = () => ({
  'Who can use Tonight': [
    'You must be 18 or older. Give your real date of birth, use photos of yourself, and keep to one account.',
  ],
  'What is not allowed': [
    'Harassment, threats, hate, unwanted sexual content, scams, spam, posing as someone else, and anything illegal. There is no tolerance for abusive members or objectionable content.',
    "Don't try to work out where someone is, and don't pass on their photos or messages without asking.",
  ],
  'Blocks, reports and suspension': [
    'You can block or report from every profile, message and plan. Open reports from three different members suspend an account until a moderator has reviewed them.',
    'A moderator may remove a profile, a message or a plan, and may suspend an account. To appeal, use the contact below.',
  ],
  'Meeting people': [
    "Tonight doesn't check anyone's identity or background. Meet in a public place, tell a friend where you are, and arrange your own way home. In danger, call your local emergency number.",
  ],
  'What you post': [
    'It stays yours. You allow this service to store it and to show it to the members it is meant for, until it is deleted.',
    'Translations and drafts are made by a model on your device and can be wrong. Read a draft before you send it.',
  ],
  Leaving: ['You can delete your account at any time.'],
});

const privacy = ({ oidcIssuer, mapboxToken, sentryDsn }) => ({
  'What is stored': [
    "Your email address or your provider's identifier for you, your date of birth, time zone, profile, photos, preferences and tier.",
    'Your pings, matches, messages, videos, plans, squads, trip, blocks and reports. Messages are not end-to-end encrypted.',
  ],
  'Where you are': [
    'The app reads your position only while it is open. The server rounds it to a square of about 500 m as it arrives, and never stores the exact point. The square is erased when you go off, at 5 AM at the latest.',
    "A plan's pin is the place that its host chose, and is shown exactly. Photos and videos lose their location data when you upload them.",
  ],
  'Who sees you': [
    'You are in no feed until you go on. While you are on, members who are also on, up to 50 km away, can see your first name, age, photos, bio, city, intents, note and rough distance. In Travel Mode they see your dates in place of a distance.',
    'Your matches, and the people in your squads and plans, can open your profile even when you are off. Anyone who can see a plan that you host or have joined sees your first name and photo on it.',
    'Other members never see your email address, date of birth, position or preferences.',
    "Moderators see what was reported, the reporter's note, and the reported member's name, age, photo and earlier decisions. A report of a match's profile includes their latest messages to the reporter. The reported member isn't told who sent a report.",
    'For 30 days after a match ends, the other person still sees your first name and the date of the match, so that they can report you.',
  ],
  'Other companies': [
    "Tonight has no advertising or analytics, and your data isn't sold. Sign-in codes pass through the operator's mail provider. Translation and drafts run on your device, and send no text anywhere.",
    ...(oidcIssuer ? ['If you sign in with a provider, it learns that you use Tonight.'] : []),
    ...(mapboxToken
      ? [
          "Maps come from Mapbox, and on a phone also from Apple or Google. They see your network address and the map's area.",
        ]
      : []),
    ...(sentryDsn
      ? [
          'When the app crashes, Sentry receives the kind of error, where in the code it happened, and the model and version of your device. It receives no position, account or message.',
        ]
      : []),
  ],
  'How long': [
    'Most things are kept until you delete your account. A plan is erased 30 days after its start, and a chat 30 days after it ends.',
    "If you give an age under 18, all that is kept is a scrambled form of your sign-in, so that it can't be used again.",
    ['See ', { text: 'what deleting your account erases', href: '/legal/delete-account' }, '.'],
  ],
});

const childSafety = () => ({
  'Adults only': [
    'Everyone gives a date of birth before they can use Tonight. A sign-in that gives an age under 18 is refused for good. Ages are not checked against documents.',
  ],
  'No tolerance': [
    'Child sexual abuse and exploitation are forbidden in every form, including grooming, sextortion and any sexual material involving a child. Accounts involved are suspended and the content is removed.',
  ],
  'How to report': [
    'Choose Report on the profile, message or plan, and pick "Under 18". These reports go to the front of the moderators\' queue. You can also use the contact below, with or without an account.',
    'If a child is in danger, call your local emergency number first. Report abuse material to the police or your national hotline too. The app does not scan content or contact the authorities by itself.',
  ],
});

const deletion = () => ({
  How: [
    'In the app, open You and choose Delete account. It needs no password, and works during sign-up and while suspended too.',
    ['Without the app, sign in from any browser and do the same: ', WEB_APP, '.'],
  ],
  'At once': [
    'You are hidden from everyone and signed out everywhere. Your plans are cancelled and your seats are freed. This cannot be undone, and signing in again starts a new account.',
  ],
  'Within 30 days, and usually within an hour': [
    'Your profile, photos, status, pings, matches, messages, videos and everything else about you are erased from the server.',
  ],
  'What is kept': [
    'A report that is still open keeps its note and its copy of what was reported, until a moderator decides it. Messages of yours that another member reported are such a copy.',
    "If you delete a suspended account, a scrambled form of your sign-in is kept so that it can't be used again. If you mean to appeal, do that first.",
  ],
});

const credits = () => ({
  Places: [
    [
      { text: 'GeoNames', href: 'https://www.geonames.org/' },
      ' provides the cities, districts and postal codes, which are adapted here, under ',
      { text: 'CC BY 4.0', href: 'https://creativecommons.org/licenses/by/4.0/' },
      '.',
    ],
    'County outlines in the United States come from the US Census Bureau.',
  ],
  'Maps and time zones': [
    [
      'Time zone boundaries and map data are © ',
      { text: 'OpenStreetMap contributors', href: 'https://www.openstreetmap.org/copyright' },
      ', under the Open Database License. Map tiles, where shown, are © Mapbox.',
    ],
  ],
  Language: [
    "Translation uses the Bergamot engine with Mozilla's Firefox Translations models (MPL 2.0). Drafts use llama.cpp (MIT), by default with the Qwen2.5 model (Apache 2.0).",
  ],
  Icons: ['Ionicons, by Ionic (MIT).'],
});

/** By the last part of each page's address. Each takes the settings, and gives paragraphs by heading. */
export const PAGE_TEXTS = { terms, privacy, 'child-safety': childSafety, 'delete-account': deletion, credits };
