export const nl: Record<string, string> = {
  'breakdown.title': 'Overzicht',
  'breakdown.method': 'Telmethode',
  'breakdown.calendar': 'Kalendermaanden',
  'breakdown.calendarNote':
    'Hele kalendermaanden van elke periode op zee, daarna de losse dagen met 30 per maand, zoals de Britse MCA telt.',
  'breakdown.thirtyDay': 'Per 30 dagen',
  'breakdown.thirtyDayNote':
    'Alle vaardagen met 30 per maand, zoals de Amerikaanse kustwacht telt.',
  'breakdown.byFlag': 'Per vlag',
  'breakdown.revalidation': 'Vernieuwing (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Eén van beide is genoeg. Je maritieme autoriteit bepaalt welke vaartijd meetelt.',
  'breakdown.fiveYears': '12 maanden in de laatste vijf jaar',
  'breakdown.sixMonths': '3 maanden in de laatste zes maanden',
  'breakdown.met': 'Voldaan',
  'breakdown.toGo': 'Nog {length}',
  'breakdown.served': 'Gevaren: {length}',

  'category.stcw': 'STCW-certificaat',
  'category.medical': 'Medische keuring',
  'category.passport': 'Paspoort',
  'category.visa': 'Visum',
  'category.seamansBook': 'Monsterboekje',
  'category.other': 'Overig',

  'common.cancel': 'Annuleren',
  'common.close': 'Sluiten',
  'common.save': 'Opslaan',
  'common.delete': 'Verwijderen',
  'common.retry': 'Opnieuw',
  'common.openSettings': 'Instellingen openen',
  'common.syncPending': 'Wacht op synchronisatie',
  'common.restoreBackup': 'Back-up terugzetten',
  'common.privacyPolicy': 'Privacybeleid',
  'common.language': 'Taal',
  'common.noPasscode':
    'Dit toestel heeft geen schermvergrendeling. Stel in de systeeminstellingen een toegangscode in en probeer het opnieuw.',

  'contractForm.addTitle': 'Nieuw contract',
  'contractForm.editTitle': 'Bewerken',
  'contractForm.vessel': 'Schip',
  'contractForm.vesselName': 'Scheepsnaam',
  'contractForm.imo': 'IMO-nummer',
  'contractForm.imoLength': 'Een IMO-nummer heeft zeven cijfers.',
  'contractForm.imoCheckDigit':
    'Het controlecijfer klopt niet, dus misschien is er een typefout. Je kunt het toch opslaan.',
  'contractForm.flag': 'Vlag',
  'contractForm.vesselType': 'Scheepstype',
  'contractForm.service': 'Dienst aan boord',
  'contractForm.signOn': 'Datum aanmonstering',
  'contractForm.signOff': 'Datum afmonstering',
  'contractForm.signOffHint': 'Laat leeg zolang je aan boord bent.',
  'contractForm.plannedEnd': 'Geplande einddatum',
  'contractForm.beforeSignOn':
    'Deze datum mag niet vóór de aanmonstering liggen.',
  'contractForm.overlap':
    'Deze periode overlapt met {vessel}. Overlappende dagen tellen één keer.',
  'contractForm.overdue':
    'De geplande einddatum is voorbij. Ben je afgemonsterd? De dagen tellen door tot je de datum invult.',
  'contractForm.pay': 'Gage',
  'contractForm.currency': 'Valuta',
  'contractForm.monthlyWage': 'Maandgage',
  'contractForm.paidStatus': 'Betaalstatus',
  'contractForm.amountPaid': 'Betaald bedrag',
  'contractForm.moreDetails': 'Meer gegevens',
  'contractForm.company': 'Rederij',
  'contractForm.grossTonnage': 'Brutotonnage',
  'contractForm.deadweight': 'Draagvermogen in ton',
  'contractForm.engineType': 'Motortype',
  'contractForm.enginePower': 'Motorvermogen in kW',
  'contractForm.notes': 'Notities',
  'contractForm.notANumber': 'Vul een getal in, alleen in cijfers.',
  'contractForm.ambiguous':
    'Dit kunnen duizendtallen of decimalen zijn. Laat bij duizendtallen het scheidingsteken weg. Zet bij decimalen een nul aan het eind.',
  'contractForm.tooManyDecimals':
    '{digits, plural, =0 {Vul een heel getal in.} one {Gebruik hoogstens # decimaal.} other {Gebruik hoogstens # decimalen.}}',
  'contractForm.tooLarge': 'Dit getal is te groot.',
  'contractForm.deleteTitle': 'Dit contract verwijderen?',
  'contractForm.deleteMessage':
    'De vaardagen en gage verdwijnen uit je totalen. Dit kun je niet ongedaan maken.',

  'crop.cropTitle': 'Pagina bijsnijden',
  'crop.cropConfirm': 'Gebruiken',
  'crop.cropCancel': 'Annuleren',

  'defaultReminders.title': 'Herinneringen',
  'defaultReminders.note':
    'Elk nieuw document krijgt deze herinneringen. Bestaande documenten houden hun eigen herinneringen.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Annuleren',
  'dialogs.failedTitle': 'Dat is niet gelukt',
  'dialogs.failed':
    'Je gegevens zijn niet gewijzigd. Controleer of er ruimte vrij is op het toestel en probeer het opnieuw.',
  'dialogs.logbookFull':
    'Je gegevens hebben de limiet van {megabytes}\u00a0MB tekst bereikt, dus dit is niet opgeslagen. Kort lange notities in om ruimte te maken.',
  'dialogs.noCalendar':
    'Dit toestel heeft geen agenda waaraan je afspraken kunt toevoegen. Maak er een in je agenda-app en probeer het opnieuw.',

  'document.daysLeft':
    '{days, plural, =0 {laatste dag} one {nog # dag} other {nog # dagen}}',
  'document.daysAgo':
    '{days, plural, one {# dag geleden} other {# dagen geleden}}',
  'document.archived': 'Gearchiveerd',
  'document.expiryBeforeIssue':
    'De vervaldatum mag niet vóór de datum van afgifte liggen.',
  'document.page': 'Pagina {page}',
  'document.removePage': 'Pagina {page} verwijderen',
  'document.imageMissing': 'Afbeelding ontbreekt',
  'document.imageOnItsWay': 'Onderweg uit iCloud',
  'document.missingScans':
    '{count, plural, one {# scan is weggelaten, omdat de afbeelding niet op dit toestel staat.} other {# scans zijn weggelaten, omdat de afbeeldingen niet op dit toestel staan.}}',

  'documentDetail.title': 'Document',
  'documentDetail.edit': 'Bewerken',
  'documentDetail.goneTitle': 'Dit document is verwijderd',
  'documentDetail.gone': 'Ga terug naar je andere documenten.',
  'documentDetail.reminders': 'Herinneringen',
  'documentDetail.remindersNote':
    'Herinneringen komen om 09:00 uur lokale tijd.',
  'documentDetail.noExpiryNote':
    'Herinneringen beginnen zodra het document een vervaldatum heeft.',
  'documentDetail.passed': 'Al voorbij',
  'documentDetail.addToCalendar': 'In agenda zetten',
  'documentDetail.removeFromCalendar': 'Uit agenda verwijderen',
  'documentDetail.inCalendar': 'In je agenda op {date}',
  'documentDetail.renew': 'Vernieuwen',
  'documentDetail.archive': 'Archiveren',
  'documentDetail.archiveDetail':
    'Blijft met scans bewaard, zonder herinneringen en buiten het rapport',
  'documentDetail.bringBack': 'Uit het archief halen',
  'documentDetail.deleteTitle': 'Dit document verwijderen?',
  'documentDetail.deleteMessage':
    'De scans, herinneringen en agenda-afspraak verdwijnen ook. Dit kun je niet ongedaan maken.',

  'documentField.category': 'Categorie',
  'documentField.title': 'Titel',
  'documentField.number': 'Nummer',
  'documentField.holderName': 'Naam houder',
  'documentField.issuer': 'Afgegeven door',
  'documentField.issueDate': 'Datum van afgifte',
  'documentField.expiryDate': 'Vervaldatum',
  'documentField.notes': 'Notities',
  'documentField.scans': 'Scans',

  'documentForm.addTitle': 'Document',
  'documentForm.editTitle': 'Bewerken',
  'documentForm.renewTitle': 'Vernieuwen',
  'documentForm.nothingRead': 'Geen tekst herkend; vul de gegevens zelf in',
  'documentForm.renewing':
    'Scan het nieuwe document of typ het nummer en de datums. Bij het opslaan gaat het oude naar het archief.',
  'documentForm.noExpiryHint': 'Laat leeg als het niet verloopt.',
  'documentForm.scanPage': 'Pagina scannen',
  'documentForm.addPage': 'Pagina toevoegen',

  'documents.title': 'Documenten',
  'documents.add': 'Nieuw',
  'documents.scan': 'Scannen',
  'documents.emptyTitle': 'Nog geen documenten',
  'documents.empty':
    'Scan een certificaat of voer het zelf in. Dittybox waarschuwt je weken voordat het verloopt.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Gearchiveerd',
  'documents.notificationsOffTitle': 'Meldingen staan uit',
  'documents.notificationsOff':
    'Dittybox kan je niet waarschuwen voordat een document verloopt.',
  'documents.turnOn': 'Meldingen aanzetten',
  'documents.remindersFailed':
    'Sommige herinneringen konden niet worden ingesteld. Dittybox probeert het opnieuw telkens als je de app opent.',
  'documents.pausingTitle': 'Houd je herinneringen actief op zee',
  'documents.pausing':
    'Android pauzeert apps die je een paar maanden niet gebruikt, en dan stoppen hun herinneringen. Zet in de app-info van Dittybox het pauzeren van ongebruikte apps uit. Een agenda-afspraak is een goede tweede herinnering.',
  'documents.gotIt': 'Begrepen',
  'documents.allLast': 'Al je documenten blijven het hele contract geldig',
  'documents.someLapse':
    '{count, plural, one {# document verloopt te vroeg voor het contract} other {# documenten verlopen te vroeg voor het contract}}',
  'documents.until': '{vessel}, tot {date}',
  'documents.checkOffer': 'Zijn mijn papieren lang genoeg geldig?',

  'earnings.title': 'Gage voor de aangifte',
  'earnings.year': 'Belastingjaar',
  'earnings.seaDays': 'Vaardagen',
  'earnings.share': 'Overzicht delen (CSV)',
  'earnings.noWages':
    'Geen gage in dit jaar. Een contract telt mee zodra het een maandgage en vaardagen heeft.',

  'form.requiredLabel': '{label}, verplicht',
  'form.required': 'Vul dit in.',
  'form.tooLong': 'Gebruik hoogstens {max, number} tekens.',
  'form.chooseDate': 'Kies een datum',
  'form.clearField': 'Wissen: {label}',
  'form.done': 'Gereed',
  'form.choose': 'Kiezen',
  'form.suggestions': 'Suggesties: {label}',
  'form.discardTitle': 'Wijzigingen weggooien?',
  'form.discardMessage': 'Wat je hier hebt ingevuld, is niet opgeslagen.',
  'form.discard': 'Weggooien',
  'form.keepEditing': 'Verder bewerken',

  'joining.title': 'Klaar voor vertrek?',
  'joining.contract': 'Contract',
  'joining.offer': 'Een aanbod',
  'joining.joiningDate': 'Datum aanmonstering',
  'joining.length': 'Duur in maanden',
  'joining.allLast': 'Alles blijft geldig',
  'joining.someLapse':
    '{count, plural, one {# document verloopt te vroeg} other {# documenten verlopen te vroeg}}',
  'joining.beforeJoining': 'Verloopt vóór aanmonsteren',
  'joining.onBoard': 'Verloopt aan boord',
  'joining.tooSoonAfter': 'Te kort geldig na afmonsteren',
  'joining.margins':
    'Contracten lopen vaak uit. Een paspoort hoort daarom na het afmonsteren nog zes maanden geldig te zijn, en al het andere 30 dagen.',

  'onboarding.welcome': 'Welkom aan boord',
  'onboarding.promise':
    'Je certificaten, herinneringen en vaartijd op één plek. Geen account en geen bereik nodig.',
  'onboarding.aboutYou': 'Over jou',
  'onboarding.reminders': 'Waarschuw me vóór de vervaldatum',
  'onboarding.start': 'Aan de slag',

  'owner.promptTitle': 'Bevestig dat jij het bent',
  'owner.promptCancel': 'Annuleren',

  'pageViewer.title': 'Pagina {page} van {pages}',
  'pageViewer.share': 'Delen',
  'pageViewer.previous': 'Vorige',
  'pageViewer.next': 'Volgende',

  'paidStatus.unpaid': 'Openstaand',
  'paidStatus.partial': 'Deels betaald',
  'paidStatus.paid': 'Betaald',

  'parts.search': 'Zoeken',
  'parts.clearSearch': 'Zoekopdracht wissen',
  'parts.noMatches': 'Niets gevonden',
  'parts.noMatchesHint': 'Controleer de spelling of gebruik minder woorden.',
  'parts.calendarDenied':
    'Toegang tot je agenda staat uit, dus vervaldatums kunnen daar niet worden toegevoegd of bijgewerkt.',
  'parts.yearStart': 'Belastingjaar begint op',

  'person.fullName': 'Volledige naam',
  'person.fullNameHint': 'Zoals in je paspoort.',

  'privacy.nothingTitle': 'Wij verzamelen niets',
  'privacy.nothing':
    'Dittybox heeft geen account, geen server, geen advertenties en geen gebruiksanalyse van ons. Wij zien nooit je documenten, je vaartijd of hoe je de app gebruikt.',
  'privacy.deviceTitle': 'Je gegevens blijven bij jou',
  'privacy.device':
    'De tekst van je scans wordt op dit toestel gelezen. Dittybox stuurt afbeeldingen en tekst nergens heen, behalve naar je eigen iCloud als je synchronisatie aanzet op een iPhone of iPad. Ze kunnen ook meegaan in de eigen back-up van je toestel of bij het overzetten van telefoon naar telefoon.',
  'privacy.sharingTitle': 'Jij kiest wat je deelt',
  'privacy.sharing':
    'Een back-up, pdf, overzicht of pagina gaat alleen naar waar jij die heen stuurt, en is niet versleuteld. Een herinnering of agenda-afspraak toont de titel en vervaldatum van een document, en je agenda kan afspraken synchroniseren met zijn eigen account.',
  'privacy.othersTitle': 'Google en de stores',
  'privacy.others':
    'De tekstherkenning gebruikt ML Kit van Google. Op iOS stuurt die bibliotheek eigen gebruiksstatistieken naar Google, zoals het toestelmodel, tijdmetingen en een identificatiecode van de installatie, maar nooit je afbeeldingen of de tekst daarin. Op Android heeft Dittybox geen toestemming om internet te gebruiken. Aankopen worden door de App Store of Google Play afgehandeld onder hun eigen voorwaarden.',
  'privacy.deletingTitle': 'Verwijderen',
  'privacy.deleting':
    'De scans van een verwijderd document verdwijnen meteen van het toestel. De rest van een verwijderd item wordt na 30 dagen gewist, ook uit iCloud bij de volgende synchronisatie van elk toestel; alleen een willekeurige identificatiecode en het tijdstip van verwijdering blijven over. Als je de app verwijdert, worden al zijn gegevens van het toestel gewist. Van een toestel dat niet meer synchroniseert blijft de laatste kopie in je iCloud staan totdat je daar de gegevens van Dittybox verwijdert.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Ruimte voor je hele loopbaan',
  'pro.freeTier':
    'In de gratis versie passen {documents} documenten en {contracts} contracten.',
  'pro.unlimited': 'Onbeperkt documenten en contracten',
  'pro.reminders': 'Zoveel herinneringen als je nodig hebt',
  'pro.share': 'Deel je cv als pdf',
  'pro.sync': 'Synchroniseer iPhone en iPad via je iCloud',
  'pro.contacting': 'Verbinden met de store…',
  'pro.perDay':
    '{count, plural, one {{price} per dag} other {{price} per # dagen}}',
  'pro.perWeek':
    '{count, plural, one {{price} per week} other {{price} per # weken}}',
  'pro.perMonth':
    '{count, plural, one {{price} per maand} other {{price} per # maanden}}',
  'pro.perYear':
    '{count, plural, one {{price} per jaar} other {{price} per # jaar}}',
  'pro.trialThen':
    '{days, plural, one {# dag gratis} other {# dagen gratis}}, daarna {price}',
  'pro.startTrial': 'Gratis proberen',
  'pro.subscribe': 'Abonneren',
  'pro.restore': 'Aankopen herstellen',
  'pro.manage': 'Abonnement beheren',
  'pro.unreachableTitle': 'De store is niet bereikbaar',
  'pro.unreachable':
    'Controleer je verbinding en je store-account en probeer het opnieuw.',
  'pro.pending':
    'Je aankoop is in behandeling. Pro begint zodra de store de betaling bevestigt.',
  'pro.nothingToRestore': 'Dit store-account heeft geen lopend Pro-abonnement.',
  'pro.lapsed':
    'Pro is afgelopen. Je kunt alles wat je hebt ingevuld blijven lezen en bewerken, en al je herinneringen blijven komen.',
  'pro.renewal':
    'Het bedrag wordt via je store-account afgeschreven, na de gratis proefperiode als die er is. Het abonnement wordt automatisch verlengd tegen de getoonde prijs, tenzij je het minstens 24 uur voor het einde van de proefperiode of de looptijd opzegt in je store-account.',
  'pro.privacyNote':
    'De store handelt de betaling af. Wij ontvangen geen persoonsgegevens van je.',
  'pro.terms': 'Gebruiksvoorwaarden',

  'profile.title': 'Profiel',
  'profile.forAgencies': 'Voor crewingbureaus',
  'profile.forAgenciesNote':
    'Staat bovenaan je cv en wordt nergens anders voor gebruikt.',
  'profile.badEmail': 'Een e-mailadres heeft een @ en geen spaties.',

  'proState.none': 'Gratis versie',
  'proState.trial': 'Je gratis proefperiode loopt',
  'proState.active': 'Pro is actief',
  'proState.expired': 'Pro is afgelopen',

  'recovery.logbookTitle': 'Je gegevens konden niet worden geopend',
  'recovery.deviceTitle':
    'De instellingen voor dit toestel konden niet worden geopend',
  'recovery.unreadable':
    'De opslag van het toestel reageerde niet. Er is niets gewijzigd. Probeer het opnieuw of herstart het toestel.',
  'recovery.corrupt':
    'De opgeslagen gegevens zijn beschadigd. Er is niets gewijzigd.',
  'recovery.newerVersion':
    'Een nieuwere versie van Dittybox heeft deze gegevens opgeslagen. Er is niets gewijzigd. Werk de app bij om ze te openen.',
  'recovery.reset': 'Deze instellingen resetten',
  'recovery.resetNote':
    'Je documenten, scans en contracten zijn intact. Een reset zet alleen de appvergrendeling, de synchronisatie en het bijwerken van je agenda uit.',

  'reminders.channel': 'Herinneringen aan vervaldatums',
  'reminders.expires':
    '{days, plural, =0 {Verloopt vandaag, {date}.} one {Verloopt over # dag, op {date}.} other {Verloopt over # dagen, op {date}.}}',
  'reminders.noticeTitle': 'Open Dittybox',
  'reminders.noticeBody':
    'Een document vraagt je aandacht. Open de app om het te bekijken en herinneringen te blijven krijgen.',

  'report.title': 'CV zeevarende',
  'report.preview': 'Voorbeeld',
  'report.asOf': 'Status en vaartijd per {date}',
  'report.contracts': 'Contracten',
  'report.vessels': 'Schepen',
  'report.seaDays': 'Vaardagen',
  'report.document': 'Document',
  'report.number': 'Nummer',
  'report.issued': 'Afgegeven',
  'report.expires': 'Geldig tot',
  'report.status': 'Status',
  'report.vessel': 'Schip',
  'report.particulars': 'Gegevens',
  'report.period': 'Aan- en afmonstering',
  'report.duration': 'Duur',
  'report.grossTonnage': '{value} GT',
  'report.deadweight': '{value} DWT',
  'report.power': '{value} kW',
  'report.currency': 'Valuta',
  'report.page': 'Pagina {page} van {pages}',
  'report.nothingYet': 'Er zijn nog geen documenten of vaartijd vastgelegd.',

  'reportPreview.title': 'Voorbeeld',
  'reportPreview.making': 'Je pdf wordt gemaakt…',
  'reportPreview.failedTitle': 'De pdf kon niet worden gemaakt',
  'reportPreview.failed':
    'Controleer of er ruimte vrij is op het toestel en probeer het opnieuw.',
  'reportPreview.tooManyScansTitle': 'Te veel kopieën voor één pdf',
  'reportPreview.tooManyScans':
    'De gekozen scans zijn samen {megabytes, number}\u00a0MB. Een rapport bevat hoogstens {limit, number}\u00a0MB, zodat het in een e-mail past. Kies minder categorieën.',
  'reportPreview.chooseCategories': 'Categorieën kiezen',
  'reportPreview.notShown':
    'De pdf is gemaakt, maar kan hier niet worden getoond.',
  'reportPreview.summary':
    'Cv van {name} als pdf, met deze onderdelen: {sections}',
  'reportPreview.share': 'Delen',
  'reportPreview.previewOnly':
    'Dit is een voorbeeld. Met Pro deel je de pdf zonder watermerk.',

  'reportTab.title': 'Rapport',
  'reportTab.heading': 'Je loopbaan als pdf',
  'reportTab.pitch':
    'Een cv op A4 met je certificaten en vaartijd, klaar voor een crewingbureau.',
  'reportTab.contact': 'Naam en contactgegevens',
  'reportTab.contactMissing':
    'Voeg een e-mailadres of telefoonnummer toe, zodat bureaus je kunnen bereiken',
  'reportTab.language': 'Taal van het rapport',
  'reportTab.sections': 'Onderdelen',
  'reportTab.sectionsNote':
    'Je notities en gearchiveerde documenten staan er nooit in.',
  'reportTab.scanCategories': 'Bij te voegen kopieën',
  'reportTab.preview': 'Pdf bekijken',

  'restore.title': 'Importeren',
  'restore.introTitle': 'Kies een back-upbestand',
  'restore.intro':
    'Dittybox controleert het hele bestand en laat zien wat erin staat. Er verandert niets tot je bevestigt.',
  'restore.chooseFile': 'Bestand kiezen',
  'restore.checking': 'Bestand controleren…',
  'restore.restoring': 'Terugzetten…',
  'restore.invalid': 'Geen geldige back-up',
  'restore.empty': 'Het bestand is leeg.',
  'restore.notUtf8':
    'Het bestand is geen UTF-8-tekst. Kies het .json-bestand precies zoals Dittybox het heeft geëxporteerd.',
  'restore.notJson':
    'Het bestand is geen JSON. Kies het .json-bestand dat Dittybox heeft geëxporteerd.',
  'restore.cutOff':
    'Het bestand is onvolledig of beschadigd. Kopieer of download het opnieuw.',
  'restore.otherFormat': 'Het bestand is JSON, maar geen back-up van Dittybox.',
  'restore.badValue':
    'Een waarde in het bestand ontbreekt of klopt niet: {place}',
  'restore.tooMuchText':
    'Naast de scans bevat het bestand meer dan {textLimit}\u00a0MB aan gegevens.',
  'restore.scanTooLarge':
    'Een scan in het bestand is groter dan {scanLimit}\u00a0MB.',
  'restore.updateTitle': 'Werk Dittybox eerst bij',
  'restore.newerVersion':
    'Een nieuwere versie van Dittybox heeft deze back-up gemaakt. Werk de app bij en probeer het opnieuw.',
  'restore.failed': 'De back-up is niet teruggezet',
  'restore.madeOn': 'Back-up van {date}',
  'restore.owner': 'Naam',
  'restore.documents': 'Documenten',
  'restore.contracts': 'Contracten',
  'restore.scans': 'Scans',
  'restore.merge': 'Samenvoegen',
  'restore.mergeNote':
    'Voegt toe wat hier ontbreekt. Staat een item in beide, dan blijft het nieuwste.',
  'restore.mergeTitle': 'Samenvoegen en verwijderen?',
  'restore.mergeMessage':
    'Volgens deze back-up zijn enkele van je items later verwijderd. Bij samenvoegen worden ze hier ook verwijderd.',
  'restore.replace': 'Alles vervangen',
  'restore.replaceNote':
    'Daarna staat op dit toestel precies wat in de back-up staat.',
  'restore.replaceTitle': 'Alles vervangen?',
  'restore.replaceMessage':
    'Items die wel op dit toestel staan maar niet in de back-up, gaan verloren.',
  'restore.replaceSyncedMessage':
    'Synchronisatie staat aan, dus dit vervangt ook de gegevens op je andere toestellen. Wat niet in de back-up staat, gaat op alle toestellen verloren.',
  'restore.restored': 'Back-up teruggezet',
  'restore.added': 'Toegevoegd',
  'restore.updated': 'Bijgewerkt',
  'restore.skipped': 'Overgeslagen',
  'restore.removed': 'Verwijderd',
  'restore.skippedNote':
    'Een item wordt overgeslagen als dit toestel dezelfde of een nieuwere versie heeft, of als het hier later is verwijderd.',
  'restore.done': 'Gereed',

  'rules.daysBefore':
    '{days, plural, =0 {Op de dag zelf} one {# dag van tevoren} other {# dagen van tevoren}}',
  'rules.remove': 'Herinnering verwijderen: {rule}',
  'rules.addReminder': 'Herinnering toevoegen',
  'rules.add': 'Toevoegen',
  'rules.days': 'Dagen vóór de vervaldatum',
  'rules.outOfRange': 'Vul een heel getal in van 0 tot en met {max}.',
  'rules.duplicate': 'Er is al een herinnering op die dag.',

  'scan.title': 'Scannen',
  'scan.help':
    'Leg de pagina plat in goed licht en zorg dat die het hele beeld vult.',
  'scan.latinOnly': 'Alleen Latijns schrift wordt gelezen.',
  'scan.takePhoto': 'Foto maken',
  'scan.fromLibrary': 'Foto kiezen',
  'scan.enterByHand': 'Zelf invullen',
  'scan.starting': 'Camera starten…',
  'scan.reading': 'Pagina lezen…',
  'scan.deniedTitle': 'Cameratoegang staat uit',
  'scan.denied':
    'Geef Dittybox in de systeeminstellingen toegang tot de camera, of ga verder zonder camera.',
  'scan.absentTitle': 'Geen camera beschikbaar',
  'scan.absent': 'Kies een foto die je al hebt, of ga verder zonder foto.',
  'scan.libraryDenied': 'Dittybox heeft geen toegang tot je foto’s.',
  'scan.reviewTitle': 'Controleren',
  'scan.use': 'Gebruiken',
  'scan.review':
    'De gemarkeerde gegevens zijn van de pagina gelezen. Vergelijk ze met het origineel, vooral de vervaldatum.',
  'scan.otherDates': 'Datums op de pagina: {label}',
  'scan.retake': 'Nieuwe scan',

  'seaTime.title': 'Vaartijd',
  'seaTime.emptyTitle': 'Nog geen vaartijd',
  'seaTime.empty':
    'Leg elk contract vast en Dittybox telt je vaardagen en gage op.',
  'seaTime.logFirst': 'Eerste contract invoeren',
  'seaTime.add': 'Contract toevoegen',
  'seaTime.year': 'Jaar',
  'seaTime.allYears': 'Alle jaren',
  'seaTime.totalDays': 'Totaal vaardagen',
  'seaTime.daysThisYear': 'Dagen dit jaar',
  'seaTime.daysInYear': 'Vaardagen in {year}',
  'seaTime.breakdown': 'Overzicht en vernieuwing',
  'seaTime.earningsForTax': 'Gage voor de aangifte',
  'seaTime.percent': '{percent, number}%',
  'seaTime.progress': 'Voortgang',
  'seaTime.overdue':
    'Je contract op {vessel} zou op {date} eindigen. Ben je afgemonsterd?',
  'seaTime.overtaken':
    '{vessel} heeft geen afmonsterdatum, maar er is al een later contract begonnen. Ben je afgemonsterd?',
  'seaTime.enterSignOff': 'Afmonstering invullen',

  'section.summary': 'Ervaring',
  'section.documents': 'Certificaten en documenten',
  'section.timeline': 'Tijdlijn van schepen',
  'section.seaService': 'Vaartijd',
  'section.earnings': 'Gage',
  'section.scans': 'Kopieën van documenten',

  'settings.title': 'Instellingen',
  'settings.profile': 'Profiel',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Voorkeuren',
  'settings.defaultReminders': 'Standaardherinneringen',
  'settings.reminderDays': 'Dagen vóór de vervaldatum: {days}',
  'settings.noReminders': 'Geen',
  'settings.thisDevice': 'Dit toestel',
  'settings.lock': 'Appvergrendeling',
  'settings.lockDetail':
    'Gezicht, vingerafdruk of toegangscode bij het starten en na een minuut afwezigheid',
  'settings.lockFailed':
    'Niet herkend, dus de vergrendeling is niet gewijzigd.',
  'settings.calendar': 'Agenda',
  'settings.calendarUnset': 'Kies waar vervaldatums komen',
  'settings.sync': 'iCloud-synchronisatie',
  'settings.syncOff': 'Houdt je iPhone en iPad gelijk',
  'settings.syncNeedsPro': 'Pro vereist',
  'settings.syncedAt': 'Laatst gesynchroniseerd op {date} om {time}',
  'settings.signedOut':
    'Log in bij iCloud en zet iCloud Drive aan in de systeeminstellingen.',
  'settings.full': 'Je iCloud-opslag is vol.',
  'settings.unreachable':
    'Wachten op iCloud. Je wijzigingen staan veilig op dit toestel.',
  'settings.deviceFull':
    'Dit toestel heeft geen ruimte voor de wijzigingen uit iCloud.',
  'settings.backup': 'Back-up',
  'settings.backupNote':
    'Eén bestand met alles wat je hebt ingevuld, inclusief scans. Bewaar een kopie buiten dit toestel.',
  'settings.export': 'Back-up exporteren',
  'settings.lastBackup': 'Laatste back-up: {date}',
  'settings.noBackup': 'Nog geen back-up',
  'settings.exporting': 'Back-up maken…',
  'settings.exported': 'Back-up opgeslagen',
  'settings.exportFailedTitle': 'De back-up is niet opgeslagen',
  'settings.exportFailed':
    'Controleer of er hier en op de opslaglocatie ruimte vrij is en probeer het opnieuw.',
  'settings.import': 'Back-up importeren',
  'settings.version': 'Versie {version}',

  'statement.fileName': 'Gage {year}',
  'statement.vessel': 'Schip',
  'statement.imo': 'IMO',
  'statement.flag': 'Vlag',
  'statement.from': 'Van',
  'statement.to': 'Tot en met',
  'statement.days': 'Dagen',
  'statement.currency': 'Valuta',

  'status.expired': 'Verlopen',
  'status.expiring': 'Bijna verlopen',
  'status.valid': 'Geldig',
  'status.noExpiry': 'Verloopt niet',

  'terms.days': '{days, plural, one {# dag} other {# dagen}}',
  'terms.months': '{months, plural, one {# maand} other {# maanden}}',
  'terms.nationality': 'Nationaliteit',
  'terms.rank': 'Rang',
  'terms.dateOfBirth': 'Geboortedatum',
  'terms.email': 'E-mail',
  'terms.phone': 'Telefoon',
  'terms.nearestAirport': 'Dichtstbijzijnde luchthaven',
  'terms.availableFrom': 'Beschikbaar vanaf',
  'terms.totalSeaTime': 'Totale vaartijd',
  'terms.byRank': 'Per rang',
  'terms.byVesselType': 'Per scheepstype',
  'terms.notStated': 'Niet opgegeven',
  'terms.onBoard': 'Aan boord',
  'terms.planned': 'Gepland',
  'terms.earned': 'Verdiend',
  'terms.paid': 'Betaald',
  'terms.unpaid': 'Openstaand',
  'terms.earningsFormula':
    'Een schatting: maandgage × vaardagen ÷ 30. Valuta’s worden nooit omgerekend.',

  'wrapper.saveFailedTitle': 'Je laatste wijziging is niet opgeslagen',
  'wrapper.saveFailed':
    'Houd Dittybox open, maak ruimte vrij op dit toestel en probeer het opnieuw.',
  'wrapper.locked': 'Dittybox is vergrendeld',
  'wrapper.lockedHint':
    'Open de app met je gezicht, vingerafdruk of toegangscode.',
  'wrapper.unlock': 'Ontgrendelen',
  'wrapper.unlockFailed': 'Niet herkend.',
  'wrapper.crashTitle': 'Dit scherm kon niet worden getoond',
  'wrapper.crash': 'Je gegevens zijn veilig. Probeer het opnieuw of ga terug.',
  'wrapper.goBack': 'Terug',
};
