export const nl: Record<string, string> = {
  'attachment.page': 'Pagina {page}',
  'attachment.removePage': 'Pagina {page} verwijderen',
  'attachment.pdf': 'Pdf, {pages, plural, one {# pagina} other {# pagina’s}}',
  'attachment.removePdf': 'Pdf {page} verwijderen',
  'attachment.pageOf': 'Pagina {page} van {pages}',
  'attachment.previous': 'Vorige',
  'attachment.next': 'Volgende',
  'attachment.fullScreen': 'Op volledig scherm tonen',
  'attachment.missing': 'Bestand ontbreekt',
  'attachment.onItsWay': 'Onderweg uit iCloud',
  'attachment.notShown': 'Niet te tonen',
  'attachment.scanPage': 'Pagina scannen',
  'attachment.addPage': 'Pagina toevoegen',
  'attachment.addFile': 'Bestand toevoegen',

  'attachmentViewer.title': '{number} van {count}',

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
    'Alleen vaartijd als officier telt, en één van beide is genoeg. Je maritieme autoriteit beslist.',
  'breakdown.byCompany': 'Per rederij',
  'breakdown.tankers': 'Tankeraantekeningen',
  'breakdown.tankersNote':
    'Voor elke aantekening heb je 3 maanden als officier op dat type nodig in de laatste vijf jaar.',
  'breakdown.experienceNote':
    'De tijd bij de rederij is in kalenderjaren, inclusief verlof. De rest zijn jaren aan boord.',
  'breakdown.notCounted': 'Niet meegeteld',
  'breakdown.notCountedNote':
    'Deze tellen mee in je totale vaartijd, maar niet in wat van de rang of het scheepstype afhangt.',
  'breakdown.fiveYears': '12 maanden in de laatste vijf jaar',
  'breakdown.sixMonths': '3 maanden in de laatste zes maanden',
  'breakdown.oil': 'Olietankers',
  'breakdown.chemical': 'Chemicaliëntankers',
  'breakdown.gas': 'Gastankers',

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
  'common.share': 'Delen',
  'common.import': 'Import',
  'common.exporting': 'Back-up maken…',
  'common.calendarFailed':
    'Je agenda kon niet worden bijgewerkt en toont misschien oude datums.',
  'common.syncPaused': 'Synchronisatie is gepauzeerd, omdat Pro is afgelopen.',
  'common.syncStopped':
    'Wat dit toestel in iCloud had opgeslagen, staat er niet meer, zoals na een wissel van account of telefoon. Er is niets samengevoegd of verstuurd. Controleer of het iCloud-account van jou is en zet synchronisatie weer aan bij ‘Instellingen’.',
  'common.updateThisDevice':
    'Je andere toestel heeft een nieuwere Dittybox. Werk de app ook hier bij om te blijven synchroniseren.',
  'common.retry': 'Opnieuw',
  'common.openSettings': 'Instellingen openen',
  'common.syncPending': 'Wacht op synchronisatie',
  'common.restoreBackup': 'Back-up terugzetten',
  'common.privacyPolicy': 'Privacybeleid',
  'common.language': 'Taal',
  'common.noPasscode':
    'Dit toestel heeft geen schermvergrendeling. Stel in de systeeminstellingen een toegangscode in en probeer het opnieuw.',

  'contract.overdue':
    'Je contract op {vessel} zou op {date} eindigen. Ben je afgemonsterd?',
  'contract.stillOpen':
    '{vessel} heeft geen datum van afmonstering, dus de dagen tellen door. Ben je afgemonsterd?',
  'contract.enterSignOff': 'Afmonstering invullen',
  'contract.signOffTitle': 'Ben je afgemonsterd?',
  'contract.signOffMessage':
    'Een contract dat afgelopen had moeten zijn, heeft geen datum van afmonstering. De vaartijd en gage tellen tot en met vandaag.',
  'contract.stillOnBoard': 'Ik ben nog aan boord',
  'contract.met': 'Voldaan',
  'contract.toGo': 'Nog {length}',
  'contract.served': 'Gevaren: {length}',
  'contract.reachedOn':
    'Met je lopende en geplande contracten haal je dit op {date}.',
  'contract.notReached':
    'Met je lopende en geplande contracten haal je dit nog niet.',
  'contract.nextLicence': 'Volgende stap',
  'contract.unknownRank': 'De rang is niet herkend. Tik om die te verbeteren.',
  'contract.unknownType':
    'Het scheepstype is niet herkend en telt dus niet als tanker. Tik om het te verbeteren.',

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
  'contractForm.payBasis': 'Gage opgegeven',
  'contractForm.totalHint':
    'Alles wat het hele contract volgens je loonstroken oplevert, ook overwerk, verlofgeld, bonussen en salaris aan wal.',
  'contractForm.amountNeeded': 'Vul in hoeveel er is betaald.',
  'contractForm.evidence': 'Bewijsstukken',
  'contractForm.evidenceNote':
    'De pagina uit je monsterboekje, een vaartijdverklaring, de overeenkomst of loonstroken.',
  'contractForm.repeat': 'Dit contract herhalen',
  'contractForm.paidStatus': 'Betaalstatus',
  'contractForm.amountPaid': 'Betaald bedrag',
  'contractForm.moreDetails': 'Meer gegevens',
  'contractForm.company': 'Rederij',
  'contractForm.grossTonnage': 'Brutotonnage',
  'contractForm.deadweight': 'Draagvermogen in ton',
  'contractForm.engineType': 'Motortype',
  'contractForm.enginePower': 'Motorvermogen in kW',
  'contractForm.notes': 'Notities',
  'contractForm.deleteTitle': 'Dit contract verwijderen?',
  'contractForm.deleteMessage':
    'De vaardagen en de gage gaan van je totalen af, en de bewijsstukken verdwijnen ook. Dit kun je niet ongedaan maken.',

  'copies.cv': 'Cv',
  'copies.documents': 'Documenten',
  'copies.cvAndDocuments': 'Cv en documenten',
  'copies.incomplete':
    'Een bestand van dit document ontbreekt op dit toestel of is beschadigd. De andere kun je nog een voor een openen en delen.',

  'crop.cropTitle': 'Bijsnijden',
  'crop.cropConfirm': 'Gebruiken',
  'crop.cropCancel': 'Annuleren',

  'deckService.any': '{length} aan dek',
  'deckService.cadet': '{length} als stuurmansleerling',
  'deckService.officer': '{length} als stuurman',
  'deckService.senior': '{length} als eerste stuurman',

  'defaultReminders.title': 'Herinneringen',
  'defaultReminders.note':
    'Elk nieuw document krijgt deze herinneringen. Bestaande documenten houden hun eigen herinneringen.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Annuleren',
  'dialogs.failedTitle': 'Dat is niet gelukt',
  'dialogs.failed':
    'Je gegevens zijn niet gewijzigd. Controleer of er ruimte vrij is op het toestel en probeer het opnieuw.',
  'dialogs.logbookFull':
    'Je gegevens hebben de limiet van {megabytes}\u00a0MB tekst bereikt, dus dit is niet opgeslagen. Verwijder een item of kort lange notities in om ruimte te maken.',
  'dialogs.alreadyRenewed':
    'Dit document is intussen vernieuwd. Bewerk het nieuwe document.',
  'dialogs.datesChanged':
    'Op je andere toestel is intussen een datum gewijzigd, en de twee passen niet meer bij elkaar. Open het formulier opnieuw.',
  'dialogs.lockedMeanwhile':
    'Dittybox werd vergrendeld voordat het bestand klaar was. Houd de app open en probeer het opnieuw.',
  'dialogs.notSavedThere':
    'Het bestand kon niet op de gekozen plek worden opgeslagen. Controleer de vrije ruimte of kies een andere plek.',
  'dialogs.libraryDenied':
    'Dittybox heeft geen toegang tot je foto’s. Sta dat toe in de systeeminstellingen.',
  'dialogs.noCalendar':
    'Dit toestel heeft geen agenda waaraan je afspraken kunt toevoegen. Maak er een in je agenda-app en probeer het opnieuw.',

  'document.daysLeft':
    '{days, plural, =0 {laatste dag} one {nog # dag} other {nog # dagen}}',
  'document.daysAgo':
    '{days, plural, one {# dag geleden} other {# dagen geleden}}',
  'document.archived': 'Gearchiveerd',
  'document.expiryBeforeIssue':
    'De vervaldatum mag niet vóór de datum van afgifte liggen.',
  'document.noExpiryHint': 'Laat leeg als het niet verloopt.',
  'document.otherDates': 'Datums op de pagina: {label}',
  'document.twoReadings':
    'Deze datum is op twee manieren te lezen. Kies de juiste.',
  'document.readings': 'Mogelijke datums: {label}',
  'document.workedOut': 'Volgens geldigheidsduur: {date}',
  'document.whoseTitle': 'Van wie is dit document?',
  'document.whose':
    '‘{title}’ staat op naam van {holder}. Een document van iemand anders blijft buiten je cv en de controle voor vertrek, maar houdt zijn herinneringen.',
  'document.mine': 'Van mij',
  'document.someoneElses': 'Van iemand anders',

  'documentDetail.title': 'Document',
  'documentDetail.edit': 'Bewerken',
  'documentDetail.goneTitle': 'Dit document is verwijderd',
  'documentDetail.gone': 'Ga terug naar je andere documenten.',
  'documentDetail.reminders': 'Herinneringen',
  'documentDetail.remindersNote':
    'Herinneringen komen om 09:00 uur lokale tijd.',
  'documentDetail.noExpiryNote':
    'Herinneringen beginnen zodra het document een vervaldatum heeft.',
  'documentDetail.expiryDayNote':
    'Ze zijn allemaal voorbij, dus er komt er nog één op de vervaldatum om 09:00 uur.',
  'documentDetail.noneToCome': 'Er komt geen herinnering meer.',
  'documentDetail.sharePdf': 'Delen als pdf',
  'documentDetail.scanNext': 'Volgende scan',
  'documentDetail.inCv': 'Tonen in mijn cv',
  'documentDetail.someoneElses': 'Document van iemand anders',
  'documentDetail.someoneElsesDetail':
    'Niet in het cv en de controle voor vertrek',
  'documentDetail.archiveTitle': 'Dit document archiveren?',
  'documentDetail.archiveMessage':
    'De herinneringen stoppen. Je hebt meer dan de {documents} documenten van de gratis versie, dus voor terughalen heb je Pro nodig.',
  'documentDetail.bringOldBackTitle': 'Het oude document terughalen?',
  'documentDetail.bringOldBackMessage':
    'Je hebt een vernieuwd document verwijderd. Het vorige staat in het archief, zonder herinneringen.',
  'documentDetail.bringOldBack': 'Terughalen',
  'documentDetail.leaveArchived': 'In archief laten',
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
  'documentField.scans': 'Scans en bestanden',

  'documentForm.addTitle': 'Document',
  'documentForm.editTitle': 'Bewerken',
  'documentForm.renewTitle': 'Vernieuwen',
  'documentForm.nothingRead': 'Geen tekst herkend; vul de gegevens zelf in',
  'documentForm.renewing':
    'Scan het nieuwe document of typ het nummer en de datums. Bij het opslaan gaat het oude naar het archief.',
  'documentForm.renewAnywayTitle': 'Het oude document vervangen?',
  'documentForm.renewalHasNoExpiry':
    'Het nieuwe document heeft geen vervaldatum. Het oude gaat naar het archief, en voor geen van beide komt een herinnering.',
  'documentForm.renewalIsNotLater':
    'Het nieuwe document is niet langer geldig dan het oude. Controleer de vervaldatum.',
  'documentForm.removeExpiryTitle': 'Vervaldatum verwijderen?',
  'documentForm.removeExpiry':
    'Zonder vervaldatum komt er geen herinnering voor dit document.',
  'documentForm.renewAnyway': 'Toch opslaan',

  'documents.title': 'Documenten',
  'documents.add': 'Nieuw',
  'documents.scan': 'Scannen',
  'documents.emptyTitle': 'Nog geen documenten',
  'documents.empty':
    'Scan een certificaat of voer het zelf in. Dittybox waarschuwt je weken voordat het verloopt.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Gearchiveerd',
  'documents.importFolder': 'Pdf’s en foto’s importeren',
  'documents.filter': 'Filteren op categorie',
  'documents.allCategories': 'Alle',
  'documents.details': 'Details',
  'documents.syncStoppedTitle': 'Synchronisatie is uitgeschakeld',
  'documents.syncStopped':
    'Synchronisatie is uitgeschakeld: de gegevens van dit toestel staan niet meer in iCloud.',
  'documents.backupDue': 'Niet al je gegevens staan in een back-up.',
  'documents.backUp': 'Back-up',
  'documents.mayPause':
    'Android kan je herinneringen pauzeren als je op zee bent.',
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
    'Geen gage in dit jaar. Een contract telt mee zodra het gage en vaardagen heeft.',
  'earnings.notDaysAbroad':
    'Vaardagen zijn geen dagen in het buitenland. Die telt de belastingdienst volgens eigen regels.',

  'engineService.any': '{length} in de machinekamer',
  'engineService.cadet': '{length} als leerling-werktuigkundige',
  'engineService.officer': '{length} als werktuigkundige',
  'engineService.senior': '{length} als tweede werktuigkundige',

  'form.requiredLabel': '{label}, verplicht',
  'form.required': 'Vul dit in.',
  'form.tooLong': 'Gebruik hoogstens {max, number} tekens.',
  'form.chooseDate': 'Datum kiezen: {label}',
  'form.datePlaceholder': 'dd-mm-jj',
  'form.notADate':
    'Typ de dag, de maand en het jaar, zoals 12-3-27, of kies in de kalender.',
  'form.impossibleDate':
    'Controleer het jaar. Deze datum moet tussen {earliest} en {latest} liggen.',
  'form.clearField': 'Wissen: {label}',
  'form.notANumber': 'Vul een getal in, alleen in cijfers.',
  'form.ambiguous':
    'Dit kunnen duizendtallen of decimalen zijn. Laat bij duizendtallen het scheidingsteken weg. Zet bij decimalen een nul aan het eind.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Vul een heel getal in.} one {Gebruik hoogstens # decimaal.} other {Gebruik hoogstens # decimalen.}}',
  'form.tooLarge': 'Dit getal is te groot.',
  'form.done': 'Gereed',
  'form.choose': 'Kiezen',
  'form.suggestions': 'Suggesties: {label}',
  'form.discardTitle': 'Wijzigingen weggooien?',
  'form.discardMessage': 'Wat je hier hebt ingevuld, is niet opgeslagen.',
  'form.discard': 'Weggooien',
  'form.keepEditing': 'Verder bewerken',

  'goalForm.title': 'Je doel',
  'goalForm.licence': 'Vaarbevoegdheid',
  'goalForm.since': 'Vaartijd telt vanaf',
  'goalForm.sinceHint':
    'Meestal de datum van je huidige vaarbevoegdheid. Laat leeg om alle vaartijd te tellen.',
  'goalForm.ownRules': 'Eisen van je autoriteit',
  'goalForm.ownRulesNote':
    'De eisen verschillen per land. Laat een veld leeg voor de gebruikelijke waarde.',
  'goalForm.months': 'Benodigde maanden',
  'goalForm.otherMonths': 'Maanden via de andere route',
  'goalForm.partMonths': 'Waarvan in de hogere rang',
  'goalForm.usually': 'Meestal {requirement}.',
  'goalForm.monthsRange': 'Vul een heel getal in van 1 tot en met {max}.',
  'goalForm.leastTonnage': 'Minimale brutotonnage',
  'goalForm.leastPower': 'Minimaal motorvermogen in kW',
  'goalForm.followRank': 'Weer mijn rang volgen',

  'importContracts.title': 'Importeren',
  'importContracts.introTitle': 'Uit je eigen spreadsheet',
  'importContracts.intro':
    'Kies een Excel-, OpenDocument-, CSV- of tekstbestand, zoals je laatste sollicitatieformulier. Er verandert niets tot je het voorbeeld hebt gezien.',
  'importContracts.chooseFile': 'Bestand kiezen',
  'importContracts.pasted': 'Of plak rijen, met hun koppen',
  'importContracts.readPasted': 'Deze rijen inlezen',
  'importContracts.refused': 'Dit kon niet worden gelezen',
  'importContracts.dateOrder': 'Welke dag is {text}?',
  'importContracts.dateOrderNote':
    'Je antwoord geldt voor elke datum in het bestand.',
  'importContracts.answerFirst': 'Kies eerst hoe de datums worden gelezen.',
  'importContracts.currency': 'Valuta van de gage',
  'importContracts.newContracts': 'Nieuwe contracten',
  'importContracts.known':
    '{count, plural, one {# contract staat er al in en wordt overgeslagen.} other {# contracten staan er al in en worden overgeslagen.}}',
  'importContracts.noneFound':
    'Geen contracten gevonden. Geef hieronder aan in welke kolommen het schip en de aanmonstering staan, of kies een ander bestand.',
  'importContracts.columns': 'Kolommen',
  'importContracts.column': 'Kolom {number}',
  'importContracts.holds': 'Deze kolom bevat',
  'importContracts.ignored': 'Niet geïmporteerd',
  'importContracts.problems': 'Niet leesbaar ({count, number})',
  'importContracts.contracts': 'Contracten ({count, number})',
  'importContracts.rowSkipped': 'Rij {row} wordt overgeslagen',
  'importContracts.valueSkipped':
    'Rij {row} wordt zonder deze waarde geïmporteerd',
  'importContracts.import':
    '{count, plural, one {# contract} other {# contracten}} importeren',
  'importContracts.another': 'Ander bestand kiezen',

  'importDocuments.title': 'Importeren',
  'importDocuments.introTitle': 'Een hele map in één keer',
  'importDocuments.intro':
    'Kies al je certificaten, als pdf of afbeelding. Ze worden op dit toestel gelezen, en je controleert de lijst voordat er iets wordt opgeslagen.',
  'importDocuments.limits':
    'Elk bestand mag tot {megabytes}\u00a0MB en {pages} pagina’s hebben. Je kunt bestanden ook vanuit je mail of een berichtenapp met Dittybox delen.',
  'importDocuments.chooseFiles': 'Bestanden kiezen',
  'importDocuments.choosePhotos': 'Foto’s kiezen',
  'importDocuments.photo': 'Foto {number}',
  'importDocuments.untitled': 'Document zonder titel',
  'importDocuments.reading': 'Bestanden lezen…',
  'importDocuments.readingCount': '{done, number} van {count, number}',
  'importDocuments.saving': 'Opslaan…',
  'importDocuments.known':
    '{count, plural, one {# bestand staat er al in en is overgeslagen.} other {# bestanden staan er al in en zijn overgeslagen.}}',
  'importDocuments.needALook': 'Te controleren ({count, number})',
  'importDocuments.ready': 'Klaar ({count, number})',
  'importDocuments.attach': 'Toevoegen aan ‘{title}’',
  'importDocuments.renew': 'Opslaan als vernieuwing van ‘{title}’',
  'importDocuments.archive': 'In het archief zetten, want er is een nieuwere',
  'importDocuments.split':
    'Splitsen in {count, plural, one {# document} other {# documenten}}',
  'importDocuments.saveAll': 'Alles opslaan ({count, number})',
  'importDocuments.uncheckedTitle': 'Opslaan zonder controle?',
  'importDocuments.uncheckedExpiry':
    '{count, plural, one {Op # document is geen vervaldatum gevonden. Het wordt opgeslagen als ‘Verloopt niet’ en krijgt geen herinneringen.} other {Op # documenten is geen vervaldatum gevonden. Ze worden opgeslagen als ‘Verloopt niet’ en krijgen geen herinneringen.}}',
  'importDocuments.uncheckedDates':
    'De datums van {count, plural, one {# document} other {# documenten}} kunnen fout zijn, en daarmee ook de herinneringen.',
  'importDocuments.saveAnyway': 'Toch opslaan',
  'importDocuments.checkFirst': 'Eerst controleren',

  'importItem.title': 'Controleren',
  'importItem.done': 'Gereed',
  'importItem.pages': 'Pagina’s',
  'importItem.join': 'Pagina’s van ander document toevoegen',
  'importItem.splitHere': 'Nieuw document vanaf pagina {page}',
  'importItem.splitAll': 'Elke pagina als apart document',
  'importItem.remove': 'Niet importeren',

  'importWarning.severalDocuments': 'Lijkt meerdere documenten te bevatten',
  'importWarning.noTitle': 'Geen titel gevonden',
  'importWarning.noExpiry': 'Geen vervaldatum gevonden',
  'importWarning.ambiguousDate': 'Een datum is op twee manieren te lezen',

  'joining.title': 'Klaar voor vertrek?',
  'joining.contract': 'Contract',
  'joining.offer': 'Een aanbod',
  'joining.joiningDate': 'Datum aanmonstering',
  'joining.length': 'Duur in maanden',
  'joining.endDate': 'Of de precieze einddatum',
  'joining.inThePast': 'Deze datum is voorbij.',
  'joining.beforeJoiningDate':
    'Deze datum mag niet vóór de aanmonstering liggen.',
  'joining.enterDates':
    'Vul datums vanaf vandaag in om je documenten te controleren.',
  'joining.more': 'en nog {count, number}',
  'joining.allLast': 'Alles blijft geldig',
  'joining.someLapse':
    '{count, plural, one {# document verloopt te vroeg} other {# documenten verlopen te vroeg}}',
  'joining.beforeJoining': 'Verloopt vóór aanmonsteren',
  'joining.onBoard': 'Verloopt aan boord',
  'joining.tooSoonAfter': 'Te kort geldig na afmonsteren',
  'joining.margins':
    'Contracten lopen vaak uit. Een paspoort hoort daarom na het afmonsteren nog zes maanden geldig te zijn, en al het andere 30 dagen.',

  'licence.deckOfficer': 'Wachtstuurman',
  'licence.chiefMate': 'Eerste stuurman',
  'licence.master': 'Kapitein',
  'licence.engineerOfficer': 'Wachtwerktuigkundige',
  'licence.secondEngineer': 'Tweede werktuigkundige',
  'licence.chiefEngineer': 'Hoofdwerktuigkundige',
  'licence.deckRating': 'Wachtlopend gezel dek',
  'licence.engineRating': 'Wachtlopend gezel machinekamer',
  'licence.ableDeck': 'Gekwalificeerd gezel dek',
  'licence.ableEngine': 'Gekwalificeerd gezel machinekamer',

  'missing.passport': 'Er is geen paspoort met vervaldatum vastgelegd',
  'missing.medical': 'Er is geen medische keuring met vervaldatum vastgelegd',

  'nextLicence.change': 'Wijzigen',
  'nextLicence.decides': 'Je maritieme autoriteit beslist welke vaartijd telt.',
  'nextLicence.eitherRoute': 'Eén van beide routes is genoeg.',
  'nextLicence.workshop':
    'Werkplaatstijd telt ook, maar is hier niet meegerekend.',
  'nextLicence.onceQualified':
    'Alleen vaartijd sinds je bevoegdheid als wachtlopend gezel telt. Stel die dag in via ‘Wijzigen’.',
  'nextLicence.since': 'Geteld vanaf {date}.',
  'nextLicence.ofWhich': '{all}, waarvan {part}',
  'nextLicence.leastTonnage':
    '{service} op schepen vanaf {size, number}\u00a0GT',
  'nextLicence.leastPower': '{service} op schepen vanaf {size, number}\u00a0kW',
  'nextLicence.counted': 'Meegeteld ({count, number})',
  'nextLicence.notCounted': 'Niet meegeteld ({count, number})',
  'nextLicence.noTonnage': 'Geen tonnage opgegeven',
  'nextLicence.noPower': 'Geen motorvermogen opgegeven',
  'nextLicence.tonnageTooSmall': 'De tonnage is te klein',
  'nextLicence.powerTooSmall': 'Het motorvermogen is te klein',
  'nextLicence.otherRank': 'Deze rang telt niet voor de kortste route',
  'nextLicence.tooEarly': 'Vóór de dag vanaf wanneer vaartijd telt',
  'nextLicence.noEvidence': 'Geen bewijsstuk toegevoegd',
  'nextLicence.noGoalTitle': 'Voor je rang is geen volgende stap bekend',
  'nextLicence.noGoal': 'Kies een vaarbevoegdheid via ‘Wijzigen’.',

  'onboarding.welcome': 'Welkom aan boord',
  'onboarding.promise':
    'Je certificaten, herinneringen en vaartijd op één plek. Geen account en geen bereik nodig.',
  'onboarding.aboutYou': 'Over jou',
  'onboarding.reminders': 'Waarschuw me vóór de vervaldatum',
  'onboarding.start': 'Aan de slag',

  'owner.promptTitle': 'Bevestig dat jij het bent',
  'owner.promptCancel': 'Annuleren',

  'paidStatus.unpaid': 'Openstaand',
  'paidStatus.partial': 'Deels betaald',
  'paidStatus.paid': 'Betaald',

  'parts.search': 'Zoeken',
  'parts.clearSearch': 'Zoekopdracht wissen',
  'parts.noMatches': 'Niets gevonden',
  'parts.noMatchesHint': 'Controleer de spelling of gebruik minder woorden.',
  'parts.calendarDenied':
    'Toegang tot je agenda staat uit, dus vervaldatums kunnen daar niet worden toegevoegd of bijgewerkt.',
  'parts.freeLimit': '{count, number} van {limit, number} in de gratis versie',
  'parts.overFreeLimit': 'Voor meer dan {limit, number} heb je Pro nodig',
  'parts.exported': 'Back-up opgeslagen',
  'parts.exportedHint': 'Bewaar een kopie buiten dit toestel.',
  'parts.exportedWithout':
    '{count, plural, one {# scan of bestand is weggelaten, omdat het op dit toestel ontbreekt of beschadigd is.} other {# scans of bestanden zijn weggelaten, omdat ze op dit toestel ontbreken of beschadigd zijn.}}',
  'parts.exportFailedTitle': 'De back-up is niet opgeslagen',
  'parts.exportFailed':
    'Het bestand kon niet op dit toestel worden opgeslagen. Controleer of er ruimte vrij is en probeer het opnieuw.',
  'parts.yearStart': 'Belastingjaar begint op',

  'pay.monthlyWage': 'Maandgage',
  'pay.dayRate': 'Dagtarief',
  'pay.totalPay': 'Werkelijk totaal',

  'payBasis.monthlyWage': 'Per maand',
  'payBasis.dayRate': 'Per dag',
  'payBasis.totalPay': 'In totaal',

  'person.fullName': 'Volledige naam',
  'person.fullNameHint': 'Zoals in je paspoort.',

  'privacy.nothingTitle': 'Wij verzamelen niets',
  'privacy.nothing':
    'Dittybox heeft geen account, geen server, geen advertenties en geen gebruiksanalyse. Wij zien nooit je documenten, je vaartijd of hoe je de app gebruikt.',
  'privacy.deviceTitle': 'Je gegevens blijven bij jou',
  'privacy.device':
    'De tekst van je scans en bestanden wordt op dit toestel gelezen. Dittybox stuurt ze nergens heen, behalve naar je eigen iCloud als je op een iPhone of iPad synchronisatie aanzet. Ze gaan ook mee in de eigen back-up van een iPhone en bij overzetten van telefoon naar telefoon. De eigen back-up van Android bevat je gegevens zonder scans, en alleen als die end-to-end versleuteld is.',
  'privacy.sharingTitle': 'Jij kiest wat je deelt',
  'privacy.sharing':
    'Een back-up, pdf, spreadsheet of pagina gaat alleen naar waar jij die heen stuurt, en is niet versleuteld. Een herinnering of agenda-afspraak toont de titel en vervaldatum van een document, en je agenda kan afspraken met zijn eigen account synchroniseren.',
  'privacy.othersTitle': 'Apple en Google',
  'privacy.others':
    'Op iOS leest het systeem zelf de tekst. Op Android doet Googles ML Kit dat binnen de app, die geen toestemming heeft om internet te gebruiken. Aankopen lopen via de App Store of Google Play, onder hun eigen voorwaarden.',
  'privacy.deletingTitle': 'Verwijderen',
  'privacy.deleting':
    'De scans en bestanden van een verwijderd item verdwijnen meteen van het toestel. De rest wordt na 30 dagen gewist, ook uit iCloud bij de volgende synchronisatie van elk toestel; alleen een willekeurige code en het tijdstip van verwijderen blijven over. Moeten beschadigde gegevens worden vervangen, dan blijft een kopie met de scans 30 dagen op het toestel. Als je de app verwijdert, worden al zijn gegevens van het toestel gewist. Een toestel dat niet meer synchroniseert, laat zijn laatste kopie in je iCloud staan tot je daar de gegevens van Dittybox verwijdert.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Ruimte voor je hele loopbaan',
  'pro.freeTier':
    'In de gratis versie passen {documents} documenten en {contracts} contracten.',
  'pro.unlimited': 'Onbeperkt documenten en contracten',
  'pro.reminders': 'Zoveel herinneringen als je nodig hebt',
  'pro.share': 'Verstuur je cv en al je kopieën in één keer',
  'pro.trialEnds': 'Die eindigt op {date}.',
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

  'proReason.documents':
    'In de gratis versie passen {documents} documenten. Met Pro kun je er meer toevoegen.',
  'proReason.contracts':
    'In de gratis versie passen {contracts} contracten. Met Pro kun je er meer toevoegen.',
  'proReason.rulesOfDocument':
    'In de gratis versie kun je alleen een herinnering toevoegen aan een document dat er geen heeft.',
  'proReason.defaultRules':
    'De gratis versie heeft hoogstens {defaultRules} standaardherinneringen.',
  'proReason.report':
    'De gratis versie toont een voorbeeld van je cv. Met Pro kun je het delen.',
  'proReason.send':
    'De gratis versie deelt één document tegelijk. Met Pro verstuur je er meer, en ook het cv.',
  'proReason.sync': 'iCloud-synchronisatie hoort bij Pro.',

  'proState.none': 'Gratis versie',
  'proState.trial': 'Je gratis proefperiode loopt',
  'proState.active': 'Pro is actief',
  'proState.expired': 'Pro is afgelopen',

  'profile.title': 'Profiel',
  'profile.forAgencies': 'Voor crewingbureaus',
  'profile.forAgenciesNote':
    'Staat bovenaan je cv en wordt nergens anders voor gebruikt.',
  'profile.badEmail':
    'Controleer het adres. Het hoort eruit te zien als naam@example.com.',
  'profile.more': 'Foto en meer voor inschrijfformulieren',
  'profile.photo': 'Foto',
  'profile.choosePhoto': 'Foto kiezen',
  'profile.removePhoto': 'Foto verwijderen',

  'recordKind.documents': 'Documenten',
  'recordKind.reminderRules': 'Herinneringen',
  'recordKind.contracts': 'Contracten',
  'recordKind.attachments': 'Scans en bestanden',
  'recordKind.profile': 'Profiel en voorkeuren',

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
    'Je documenten, scans en contracten blijven ongemoeid. Een reset zet alleen de appvergrendeling, synchronisatie en het bijwerken van je agenda uit.',
  'recovery.retryFailed': 'Dat hielp niet. Openen lukt nog steeds niet.',
  'recovery.restoreProTitle': 'Pro moet worden hersteld',
  'recovery.restorePro':
    'Als je Pro hebt, is de registratie daarvan met de instellingen verloren gegaan. Die komt terug als je Dittybox met verbinding opent of ‘Aankopen herstellen’ kiest.',
  'recovery.leftOut': 'Beschadigd en weggelaten',
  'recovery.openReadable': 'Openen wat leesbaar is',
  'recovery.afresh': 'Opnieuw beginnen',
  'recovery.afreshTitle': 'Zonder gegevens beginnen?',
  'recovery.afreshMessage':
    'Als synchronisatie aanstaat, komen je gegevens terug uit iCloud. Anders staan ze niet meer in de app.',
  'recovery.keptNote':
    'Wat je ook kiest, een kopie van de beschadigde gegevens en de scans blijft {days} dagen op dit toestel.',

  'refusedFile.notCopied':
    'Kon niet worden opgehaald. Download het eerst naar dit toestel.',
  'refusedFile.notRead':
    'Kon niet worden gelezen. Controleer of er ruimte vrij is op het apparaat.',
  'refusedFile.otherType': 'Geen pdf en geen afbeelding',
  'refusedFile.damaged': 'Beschadigd en niet te openen',
  'refusedFile.password':
    'Vraagt om een wachtwoord. Sla een kopie zonder wachtwoord op en voeg die toe.',
  'refusedFile.tooLarge': 'Groter dan {megabytes}\u00a0MB',
  'refusedFile.tooManyPages': 'Langer dan {pages} pagina’s',

  'reminders.channel': 'Herinneringen aan vervaldatums',
  'reminders.expires':
    '{days, plural, =0 {Verloopt vandaag, {date}.} one {Verloopt over # dag, op {date}.} other {Verloopt over # dagen, op {date}.}}',
  'reminders.noticeTitle': 'Open Dittybox',
  'reminders.noticeBody':
    'Een document vraagt je aandacht. Open de app om het te bekijken en herinneringen te blijven krijgen.',

  'report.title': 'CV zeevarende',
  'report.preview': 'Voorbeeld',
  'report.asOf': 'Status en vaartijd per {date}',
  'report.continued': '{title} (vervolg)',
  'report.rankSought': 'Gewenste rang: {rank}',
  'report.presentRank': 'Huidige rang',
  'report.availability': 'Beschikbaarheid',
  'report.availableNow': 'Per direct',
  'report.keyDocuments': 'Belangrijkste documenten',
  'report.courses': 'STCW-certificaten en trainingen',
  'report.otherDocuments': 'Overige trainingen en documenten',
  'report.document': 'Document',
  'report.issuer': 'Afgegeven door',
  'report.number': 'Nummer',
  'report.issued': 'Afgegeven',
  'report.expires': 'Geldig tot',
  'report.status': 'Status',
  'report.total': 'Totale vaartijd: {duration}',
  'report.contractCount':
    '{count, plural, one {# contract} other {# contracten}}',
  'report.vesselCount': '{count, plural, one {# schip} other {# schepen}}',
  'report.vessel': 'Schip',
  'report.formerly': 'ex {names}',
  'report.type': 'Type',
  'report.flag': 'Vlag',
  'report.grossTonnage': 'GT',
  'report.deadweight': 'DWT',
  'report.engine': 'Hoofdmotor',
  'report.power': '{value} kW',
  'report.company': 'Rederij',
  'report.signOn': 'Van',
  'report.signOff': 'Tot',
  'report.days': 'Dagen',
  'report.monthsAndDays': '{months} m {days} d',
  'report.earlierRanks': 'Eerdere rangen',
  'report.currency': 'Valuta',
  'report.nothingYet': 'Er zijn nog geen documenten of vaartijd vastgelegd.',

  'reportPreview.title': 'Voorbeeld',
  'reportPreview.making': 'Je pdf wordt gemaakt…',
  'reportPreview.failedTitle': 'De pdf kon niet worden gemaakt',
  'reportPreview.failed':
    'Controleer of er ruimte vrij is op het toestel en probeer het opnieuw.',
  'reportPreview.noSectionsTitle': 'Niets om af te drukken',
  'reportPreview.chooseSections': 'Onderdelen kiezen',
  'reportPreview.notShown':
    'De pdf is gemaakt, maar kan hier niet worden getoond.',
  'reportPreview.summary':
    'Cv van {name} als pdf, met deze onderdelen: {sections}',
  'reportPreview.previewOnly':
    'Dit is een voorbeeld. Met Pro deel je de pdf zonder watermerk.',

  'reportTab.title': 'Rapport',
  'reportTab.firstPage': 'De eerste pagina van je cv',
  'reportTab.notShown':
    'De pagina kon niet worden getoond. Tik om het voorbeeld te openen.',
  'reportTab.contact': 'Naam en contactgegevens',
  'reportTab.contactMissing':
    'Voeg een e-mailadres of telefoonnummer toe, zodat bureaus je kunnen bereiken',
  'reportTab.language': 'Taal van het rapport',
  'reportTab.sections': 'Onderdelen',
  'reportTab.sectionsNote':
    'Je notities en gearchiveerde documenten staan er nooit in.',
  'reportTab.joinHitches': 'Termen samenvoegen',
  'reportTab.joinHitchesDetail':
    'Opeenvolgende contracten in één rang op één schip komen op één regel',
  'reportTab.send': 'Documenten versturen',
  'reportTab.preview': 'Pdf bekijken',

  'restore.empty': 'Het bestand is leeg.',
  'restore.notUtf8':
    'Het bestand is geen UTF-8-tekst. Kies het .json-bestand precies zoals Dittybox het heeft geëxporteerd.',
  'restore.notJson':
    'Het bestand is geen JSON. Kies het .json-bestand dat Dittybox heeft geëxporteerd.',
  'restore.cutOff':
    'Het bestand is onvolledig of beschadigd. Kopieer of download het opnieuw.',
  'restore.otherFormat': 'Het bestand is JSON, maar geen back-up van Dittybox.',
  'restore.newerVersion':
    'Een nieuwere versie van Dittybox heeft deze back-up gemaakt. Werk de app bij en probeer het opnieuw.',
  'restore.badValue':
    'Een waarde in het bestand ontbreekt of klopt niet: {place}',
  'restore.tooMuchData':
    'Het bestand bevat veel meer items dan in Dittybox passen.',
  'restore.fileTooLarge':
    'Een scan in het bestand is groter dan {megabytes}\u00a0MB.',
  'restore.title': 'Importeren',
  'restore.introTitle': 'Kies een back-upbestand',
  'restore.intro':
    'Dittybox controleert het hele bestand en laat zien wat erin staat. Er verandert niets tot je bevestigt.',
  'restore.chooseFile': 'Bestand kiezen',
  'restore.checking': 'Bestand controleren…',
  'restore.restoring': 'Terugzetten…',
  'restore.invalid': 'Geen geldige back-up',
  'restore.updateTitle': 'Werk Dittybox eerst bij',
  'restore.failed': 'De back-up is niet teruggezet',
  'restore.madeOn': 'Back-up van {date}',
  'restore.owner': 'Naam',
  'restore.deletedHere': 'Verwijderd sinds deze back-up',
  'restore.deletedHereNote': 'Vink aan wat ‘Samenvoegen’ moet terughalen.',
  'restore.profileWillChange':
    '‘Samenvoegen’ neemt ook {count, plural, one {# nieuwer gegeven of voorkeur} other {# nieuwere gegevens of voorkeuren}} over uit het profiel in de back-up.',
  'restore.merge': 'Samenvoegen',
  'restore.mergeNote':
    'Voegt toe wat hier ontbreekt. Staat een item in beide, dan blijft het nieuwste.',
  'restore.mergeTitle': 'Samenvoegen en verwijderen?',
  'restore.mergeMessage':
    'Volgens deze back-up zijn sommige van je items later verwijderd. Samenvoegen verwijdert ze ook hier.\n\n{removed}',
  'restore.replace': 'Alles vervangen',
  'restore.replaceNote':
    'Daarna staat op dit toestel precies wat in de back-up staat.',
  'restore.replaceTitle': 'Alles vervangen?',
  'restore.replaceMessage':
    'Items die wel op dit toestel staan maar niet in de back-up, gaan verloren.',
  'restore.replaceSyncedMessage':
    'Synchronisatie staat aan, dus dit vervangt ook de gegevens op je andere toestellen. Wat niet in de back-up staat, gaat op alle toestellen verloren.',
  'restore.replacePausedMessage':
    'Wat niet in de back-up staat, gaat verloren. Synchronisatie is gepauzeerd. Zodra die verdergaat, vervangt dit ook de gegevens op je andere toestellen.',

  'restoreResult.title': 'Importeren',
  'restoreResult.restored': 'Back-up teruggezet',
  'restoreResult.added': 'Toegevoegd',
  'restoreResult.updated': 'Bijgewerkt',
  'restoreResult.skipped': 'Overgeslagen',
  'restoreResult.removed': 'Verwijderd',
  'restoreResult.skippedNote':
    'Een item wordt overgeslagen als dit toestel dezelfde of een nieuwere versie heeft, of als het hier later is verwijderd.',
  'restoreResult.calendar':
    'Je had vervaldatums in je agenda. Dittybox heeft opnieuw toegang nodig om ze bij te houden.',
  'restoreResult.done': 'Gereed',

  'rules.daysBefore':
    '{days, plural, =0 {Op de dag zelf} one {# dag van tevoren} other {# dagen van tevoren}}',
  'rules.remove': 'Herinnering verwijderen: {rule}',
  'rules.change': 'Herinnering wijzigen: {rule}',
  'rules.passed':
    '{count, plural, one {# herinnering is voorbij} other {# herinneringen zijn voorbij}}',
  'rules.removeTitle': 'Deze herinnering verwijderen?',
  'rules.removeMessage':
    'Om die weer toe te voegen heb je Pro nodig. Je kunt ook het aantal dagen wijzigen.',
  'rules.removeConfirm': 'Verwijderen',
  'rules.notificationsOff':
    'Meldingen staan uit, dus je krijgt geen herinneringen.',
  'rules.turnOn': 'Aanzetten',
  'rules.failed':
    'Sommige herinneringen konden niet worden ingesteld. Dittybox probeert het opnieuw telkens als je de app opent.',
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
  'scan.addPage': 'Pagina toevoegen',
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
  'seaTime.daysLeft':
    '{days, plural, =0 {Laatste dag aan boord} one {Nog # dag} other {Nog # dagen}}',
  'seaTime.dayOnBoard': 'Dag {day, number} aan boord',
  'seaTime.joiningIn':
    'Aanmonsteren over {days, plural, one {# dag} other {# dagen}}',
  'seaTime.estimated': 'De gage is geschat op basis van je vaardagen.',
  'seaTime.chooseGoal': 'Kies een vaarbevoegdheid als doel',
  'seaTime.importSheet': 'Spreadsheet importeren',
  'seaTime.shareSheet': 'Delen als spreadsheet',
  'seaTime.wagesTitle': 'Je gage opnemen?',
  'seaTime.wagesMessage':
    'De spreadsheet bevat elk contract met alle gegevens en je notities.',
  'seaTime.withWages': 'Met gage',
  'seaTime.withoutWages': 'Zonder gage',

  'section.summary': 'Ervaring',
  'section.documents': 'Certificaten en documenten',
  'section.timeline': 'Tijdlijn van schepen',
  'section.seaService': 'Vaartijd',
  'section.earnings': 'Gage',
  'section.personal': 'Persoonlijke gegevens',

  'send.title': 'Versturen',
  'send.withCv': 'Cv meesturen',
  'send.combined': 'Alles in één pdf',
  'send.combinedDetail': 'In plaats van één pdf per document',
  'send.slowLink': 'Kleiner, voor traag internet',
  'send.slowLinkDetail':
    'Mikt op {slowLink}\u00a0MB in plaats van de {email}\u00a0MB van een e-mail',
  'send.evidence': 'Bewijsstukken van contracten',
  'send.archived': 'Gearchiveerd',
  'send.tickAll': 'Alle: {group}',
  'send.withoutFiles':
    '{count, plural, one {# document heeft geen scan of bestand en staat daarom niet in de lijst.} other {# documenten hebben geen scan of bestand en staan daarom niet in de lijst.}}',
  'send.prepare': 'Klaarzetten ({count, number})',
  'send.nothingTicked': 'Vink minstens één document aan, of stuur het cv mee.',
  'send.preparing': 'De pdf’s worden gemaakt…',
  'send.back': 'Keuze wijzigen',
  'send.files': 'Bestanden ({count, number})',
  'send.total': 'Totale grootte',
  'send.megabytes': '{size}\u00a0MB',
  'send.tooLarge': 'Dit past niet in {megabytes}\u00a0MB. De grootste zijn:',
  'send.incomplete':
    'Bestanden die op dit toestel ontbreken of beschadigd zijn, zijn weggelaten uit:',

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
  'settings.damaged':
    'De gegevens van een ander toestel in iCloud zijn beschadigd. Open Dittybox op dat toestel om ze te herstellen.',
  'settings.unexpected':
    'De synchronisatie is in Dittybox misgegaan. Je wijzigingen staan veilig op dit toestel, en de app probeert het opnieuw.',
  'settings.deviceFull':
    'Dit toestel heeft geen ruimte voor de wijzigingen uit iCloud.',
  'settings.backup': 'Back-up',
  'settings.backupNote':
    'Eén bestand met alles wat je hebt ingevuld, inclusief scans. Bewaar een kopie buiten dit toestel.',
  'settings.export': 'Back-up exporteren',
  'settings.lastBackup': 'Laatste back-up: {date}',
  'settings.noBackup': 'Nog geen back-up',
  'settings.import': 'Back-up importeren',
  'settings.version': 'Versie {version}',

  'sheetError.tooLarge':
    'Het bestand is groter dan {megabytes}\u00a0MB. Kopieer de vaartijd naar een apart bestand.',
  'sheetError.tooManyRows':
    'Er zijn meer dan {rows, number} rijen. Kopieer de vaartijd naar een apart bestand.',
  'sheetError.oldCodePage':
    'Het bestand heeft een oude codering, dus de letters zijn niet vast te stellen. Open het in je spreadsheetprogramma en sla het op als ‘CSV UTF-8’ of als .xlsx.',
  'sheetError.password':
    'Het bestand vraagt om een wachtwoord. Sla een kopie zonder wachtwoord op en kies die.',
  'sheetError.unreadable':
    'Het bestand is beschadigd of is geen spreadsheet. Kies een bestand van het type .xlsx, .xls, .ods, .csv of .txt.',
  'sheetError.empty': 'Er staan geen rijen in.',

  'sheetProblem.missing': 'De waarde ontbreekt.',
  'sheetProblem.notADate': 'Dit is geen volledige datum.',
  'sheetProblem.impossibleYear': 'Het jaar kan niet kloppen.',
  'sheetProblem.beforeSignOn': 'De datum ligt vóór de aanmonstering.',
  'sheetProblem.notANumber': 'Dit is geen getal.',
  'sheetProblem.ambiguous': 'Dit is op meer dan één manier te lezen.',
  'sheetProblem.notRecognised': 'De waarde is niet herkend.',
  'sheetProblem.secondPay':
    'De gage van dit contract staat in een andere kolom.',

  'statement.fileName': 'Gage {year}',
  'statement.vessel': 'Schip',
  'statement.imo': 'IMO',
  'statement.flag': 'Vlag',
  'statement.from': 'Van',
  'statement.to': 'Tot en met',
  'statement.days': 'Dagen',
  'statement.basis': 'Grondslag',
  'statement.estimate': 'Schatting',
  'statement.actual': 'Werkelijk',
  'statement.sharedDays': 'Overlappende dagen van twee contracten',
  'statement.totalDays': 'Totaal vaardagen',
  'statement.total': 'Totaal',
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
  'terms.rankSought': 'Gewenste rang',
  'terms.placeOfBirth': 'Geboorteplaats',
  'terms.address': 'Adres',
  'terms.nextOfKin': 'Naaste familie',
  'terms.education': 'Opleiding',
  'terms.spokenLanguages': 'Talen',
  'terms.height': 'Lengte',
  'terms.weight': 'Gewicht',
  'terms.coverallSize': 'Overallmaat',
  'terms.shoeSize': 'Schoenmaat',
  'terms.years': '{years} jaar',
  'terms.withCompany': 'Bij de rederij',
  'terms.inRank': 'In deze rang',
  'terms.onType': 'Op dit scheepstype',
  'terms.onTankers': 'Op alle tankers',
  'terms.totalSeaTime': 'Totale vaartijd',
  'terms.noSections':
    'Alle onderdelen van het cv staan uit. Zet er minstens één aan op het tabblad ‘Rapport’.',
  'terms.byRank': 'Per rang',
  'terms.byVesselType': 'Per scheepstype',
  'terms.notStated': 'Niet opgegeven',
  'terms.onBoard': 'Aan boord',
  'terms.planned': 'Gepland',
  'terms.earned': 'Verdiend',
  'terms.paid': 'Betaald',
  'terms.unpaid': 'Openstaand',
  'terms.earningsFormula':
    'Een schatting: maandgage × vaardagen ÷ 30, of dagtarief × vaardagen. Een werkelijk totaal wordt over de dagen van het contract verdeeld. Valuta’s worden nooit omgerekend.',

  'title.medical': 'Geneeskundige verklaring zeevaart I/9',
  'title.vaccination': 'Internationaal vaccinatiebewijs',
  'title.drugTest': 'Drugs- en alcoholtest',
  'title.passport': 'Paspoort',
  'title.identityCard': 'Identiteitskaart',
  'title.residencePermit': 'Verblijfsvergunning',
  'title.visa': 'Visum',
  'title.crewVisa': 'Amerikaans C1/D-visum',
  'title.schengenVisa': 'Schengenvisum',
  'title.australianVisa': 'Australisch bemanningsvisum (MCV)',
  'title.visitorVisa': 'Amerikaans B1/B2-visum',
  'title.seamansBook': 'Monsterboekje',
  'title.identity': 'Identiteitsbewijs voor zeevarenden',
  'title.cook': 'Certificaat scheepskok',
  'title.agreement': 'Zee-arbeidsovereenkomst',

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
